import type { FeatureScreens } from '@/components/navigation/Routes';

import { PaymentScreen } from './payment/PaymentScreen';
import { ScaleLabelFormScreen } from './scaleLabels/ScaleLabelFormScreen';
import { ScaleLabelSettingsScreen } from './scaleLabels/ScaleLabelSettingsScreen';
import { SellScreen } from './SellScreen';

export const sellScreens: FeatureScreens = {
  insideTabs: { Sell: SellScreen, ScaleLabelSettings: ScaleLabelSettingsScreen },
  aboveTabs: { Payment: PaymentScreen, ScaleLabelForm: ScaleLabelFormScreen },
};
