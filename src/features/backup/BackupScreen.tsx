import { useIsOwner } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { OwnerOnlyState } from '@/components/OwnerOnlyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import { getBackupStatus } from '@/services/backup/backupStatus';
import { ScrollContent } from '@/ui/ScrollContent';

import { AutomaticBackupSection } from './AutomaticBackupSection';
import { BackupStatusCard } from './BackupStatusCard';
import { CreateBackupAction } from './CreateBackupAction';
import { RestoreSection } from './RestoreSection';

function BackupContent() {
  const statusQuery = useServiceQuery(getBackupStatus);
  const task = useLongTask();
  return (
    <QueryView query={statusQuery}>
      {(status) => (
        <>
          <ScrollContent>
            <BackupStatusCard status={status} />
            <AutomaticBackupSection directory={status.directory} task={task} />
            <RestoreSection task={task} />
          </ScrollContent>
          <ScreenFooter>
            <CreateBackupAction task={task} />
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}

export function BackupScreen() {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  return (
    <Screen title={t('settings.backup')}>
      {isOwner ? <BackupContent /> : <OwnerOnlyState message={t('backup.ownerOnly')} />}
    </Screen>
  );
}
