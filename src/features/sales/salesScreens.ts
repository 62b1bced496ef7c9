import type { FeatureScreens } from '@/components/navigation/Routes';

import { ReceiptSettingsScreen } from './ReceiptSettingsScreen';
import { RefundScreen } from './RefundScreen';
import { SaleDetailScreen } from './SaleDetailScreen';
import { SalesHistoryScreen } from './SalesHistoryScreen';

export const salesScreens: FeatureScreens = {
  insideTabs: { SalesHistory: SalesHistoryScreen, SaleDetail: SaleDetailScreen },
  aboveTabs: { Refund: RefundScreen, ReceiptSettings: ReceiptSettingsScreen },
};
