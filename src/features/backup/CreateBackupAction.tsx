import Share from 'lucide-react-native/icons/share';
import { use, useState } from 'react';

import { CorruptionHandlerContext } from '@/components/backup/CorruptionHandlerContext';
import { ButtonRow } from '@/components/ButtonRow';
import { useDependencies, useServiceContext } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { TaskProgress } from '@/components/TaskProgress';
import type { LongTask } from '@/components/useLongTask';
import { hasErrorCode } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import { recordBackupExport } from '@/services/backup/backupStatus';
import { createArchiveFile } from '@/services/backup/createArchiveFile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

/** The share sheet does not report a cancel, so a backup counts only when the user confirms that it is saved. */
export function CreateBackupAction({ task }: { task: LongTask }) {
  const { t } = useLocalization();
  const context = useServiceContext();
  const dependencies = useDependencies();
  const handleCorruption = use(CorruptionHandlerContext);
  const recordExport = useCommand(recordBackupExport);
  const [unconfirmedBackup, setUnconfirmedBackup] = useState<{ createdAt: number } | null>(null);

  async function shareBackup() {
    const createdAt = context.clock.getTime();
    const file = await task
      .runTask((options) => createArchiveFile(context, dependencies, { staffDeviceId: null }, options))
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'databaseCorrupt')) throw error;
        handleCorruption(error);
      });
    if (!file) return;
    await dependencies.sharing.shareFile(file.uri, 'application/zip');
    setUnconfirmedBackup({ createdAt });
  }

  async function confirmExport(backup: { createdAt: number }) {
    await recordExport(backup);
    setUnconfirmedBackup(null);
  }

  if (task.isRunning) return <TaskProgress label={t('backup.creating')} task={task} />;
  if (!unconfirmedBackup) return <Button icon={Share} label={t('backup.create')} onPress={shareBackup} />;
  return (
    <Card style={layoutStyles.stack}>
      <Text role="alert" weight={500}>
        {t('backup.savedQuestion')}
      </Text>
      <ButtonRow>
        <Button
          label={t('backup.notSaved')}
          variant="secondary"

          onPress={() => setUnconfirmedBackup(null)}
        />
        <Button
          label={t('backup.saved')}

          onPress={() => confirmExport(unconfirmedBackup)}
        />
      </ButtonRow>
    </Card>
  );
}
