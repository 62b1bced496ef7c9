import type { FeatureScreens } from '@/components/navigation/Routes';

import { BackupScreen } from './BackupScreen';
import { RecoveryGuideScreen } from './RecoveryGuideScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

export const backupScreens: FeatureScreens = {
  insideTabs: {},
  aboveTabs: { Backup: BackupScreen, RecoveryGuide: RecoveryGuideScreen, RestoreBackup: RestoreBackupScreen },
};
