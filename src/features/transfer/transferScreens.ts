import type { FeatureScreens } from '@/components/navigation/Routes';

import { DataTransferScreen } from './DataTransferScreen';
import { ReceiveTransferScreen } from './ReceiveTransferScreen';

export const transferScreens: FeatureScreens = {
  insideTabs: {},
  aboveTabs: { DataTransfer: DataTransferScreen, ReceiveTransfer: ReceiveTransferScreen },
};
