import type { FeatureScreens } from '@/components/navigation/Routes';

import { StockCountReviewScreen } from './count/StockCountReviewScreen';
import { StockCountScreen } from './count/StockCountScreen';
import { ReceiveDeliveryScreen } from './delivery/ReceiveDeliveryScreen';
import { SupplierReturnScreen } from './delivery/SupplierReturnScreen';
import { DeliveriesScreen } from './history/DeliveriesScreen';
import { DeliveryDetailScreen } from './history/DeliveryDetailScreen';
import { PriceChangeScreen } from './prices/PriceChangeScreen';
import { ReorderListScreen } from './reorder/ReorderListScreen';

export const purchasingScreens: FeatureScreens = {
  insideTabs: {},
  aboveTabs: {
    ReceiveDelivery: ReceiveDeliveryScreen,
    SupplierReturn: SupplierReturnScreen,
    Deliveries: DeliveriesScreen,
    DeliveryDetail: DeliveryDetailScreen,
    StockCount: StockCountScreen,
    StockCountReview: StockCountReviewScreen,
    PriceChange: PriceChangeScreen,
    ReorderList: ReorderListScreen,
  },
};
