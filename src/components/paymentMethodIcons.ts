import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

export const PAYMENT_METHOD_ICONS = {
  cash: Banknote,
  card: CreditCard,
  transfer: Landmark,
  credit: NotebookPen,
};
