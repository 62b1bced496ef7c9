import type { FeatureScreens } from '@/components/navigation/Routes';

import { SettingsScreen } from './SettingsScreen';
import { VatRatesScreen } from './VatRatesScreen';

export const settingsScreens: FeatureScreens = {
  insideTabs: { Settings: SettingsScreen, VatRates: VatRatesScreen },
  aboveTabs: {},
};
