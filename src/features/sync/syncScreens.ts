import type { FeatureScreens } from '@/components/navigation/Routes';

import { DevicesScreen } from './DevicesScreen';
import { InviteDeviceScreen } from './InviteDeviceScreen';
import { JoinBusinessScreen } from './JoinBusinessScreen';
import { SyncScreen } from './SyncScreen';

export const syncScreens: FeatureScreens = {
  insideTabs: { Devices: DevicesScreen },
  aboveTabs: { InviteDevice: InviteDeviceScreen, JoinBusiness: JoinBusinessScreen, Sync: SyncScreen },
};
