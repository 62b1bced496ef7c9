import type { FeatureScreens } from '@/components/navigation/Routes';

import { AlertSettingsScreen } from './AlertSettingsScreen';

export const alertsScreens: FeatureScreens = {
  insideTabs: { AlertSettings: AlertSettingsScreen },
  aboveTabs: {},
};
