import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { ReportId } from '@/services/reports/reportAccess';
import type { Tone } from '@/ui/theme';

export const REPORT_ICONS: Record<ReportId, { icon: LucideIcon; tone: Tone }> = {
  dailySummary: { icon: Sun, tone: 'green' },
  endOfDay: { icon: Moon, tone: 'blue' },
  productSales: { icon: Package, tone: 'yellow' },
  vat: { icon: Percent, tone: 'purple' },
  ledger: { icon: BookOpen, tone: 'red' },
  trialBalance: { icon: Scale, tone: 'blue' },
  profitAndLoss: { icon: TrendingUp, tone: 'green' },
  stockValue: { icon: Warehouse, tone: 'yellow' },
};
