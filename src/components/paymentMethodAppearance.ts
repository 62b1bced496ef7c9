import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import type { PaymentMethod } from '@/domain/payment';
import type { Tone } from '@/ui/theme';

export const PAYMENT_METHOD_APPEARANCE: Record<PaymentMethod, { icon: LucideIcon; tone: Tone }> = {
  cash: { icon: Banknote, tone: 'green' },
  card: { icon: CreditCard, tone: 'blue' },
  transfer: { icon: Landmark, tone: 'purple' },
  credit: { icon: NotebookPen, tone: 'yellow' },
};
