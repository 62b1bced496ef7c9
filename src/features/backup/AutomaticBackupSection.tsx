import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useDependencies } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import type { LongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import { disableAutomaticBackup, enableAutomaticBackup } from '@/services/backup/automaticBackup';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { IconTile } from '@/ui/IconTile';
import { NavigationRow } from '@/ui/NavigationRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

interface AutomaticBackupSectionProps {
  directory: BackupStatus['directory'];
  task: LongTask;
}

export function AutomaticBackupSection({ directory, task }: AutomaticBackupSectionProps) {
  const { t } = useLocalization();
  const dependencies = useDependencies();
  const enableBackup = useCommand(enableAutomaticBackup);
  const disableBackup = useCommand(disableAutomaticBackup);
  if (!dependencies.fileSystem.externalStorage) return null;
  const { pickDirectory } = dependencies.fileSystem.externalStorage;

  async function chooseDirectory() {
    if (task.isRunning) return;
    const pickedDirectory = await pickDirectory();
    if (pickedDirectory)
      await task.runTask((options) => enableBackup(dependencies, pickedDirectory, options));
  }

  return (
    <>
      {directory?.hasFailed && (
        <Notice
          tone="red"
          message={t('errors.backupDirectoryUnavailable', { directoryName: directory.name })}
        />
      )}
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon={RefreshCw} tone="green" size={40} />}
          title={t('backup.automatic.title')}
          subtitle={t('backup.automatic.hint')}
          value={directory !== null}
          onChange={(isEnabled) => (isEnabled ? chooseDirectory() : disableBackup())}
        />
        {directory && (
          <NavigationRow
            icon={Folder}
            tone="yellow"
            title={t('backup.automatic.directory')}
            detail={directory.name}
            onPress={chooseDirectory}
          />
        )}
      </RowGroup>
    </>
  );
}
