import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';

import type { ExportEntity } from '@/services/export/streamExportRows';
import type { AccentIcons } from '@/ui/Illustration';
import type { Tone } from '@/ui/theme';

export const ENTITY_ICONS: Record<ExportEntity, { icon: LucideIcon; tone: Tone }> = {
  products: { icon: Package, tone: 'yellow' },
  categories: { icon: Tags, tone: 'purple' },
  customers: { icon: Users, tone: 'blue' },
  customerTransactions: { icon: HandCoins, tone: 'red' },
  sales: { icon: ShoppingBasket, tone: 'green' },
  stockMovements: { icon: ArrowDownUp, tone: 'yellow' },
  shifts: { icon: Clock, tone: 'blue' },
};

/** Replaces the groceries of the default illustration. */
export const ACCENT_ICONS: Partial<Record<ExportEntity, AccentIcons>> = {
  customers: [NotebookPen, Users, HandCoins],
};
