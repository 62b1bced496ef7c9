import type { FeatureScreens } from '@/components/navigation/Routes';

import { AboutScreen } from './AboutScreen';
import { OwnerPinScreen } from './OwnerPinScreen';
import { SettingsScreen } from './SettingsScreen';
import { VatRatesScreen } from './VatRatesScreen';

export const settingsScreens: FeatureScreens = {
  insideTabs: {
    Settings: SettingsScreen,
    VatRates: VatRatesScreen,
    OwnerPin: OwnerPinScreen,
    About: AboutScreen,
  },
  aboveTabs: {},
};
