import { useDependencies, useRestartApp, useServiceContext } from '@/components/contexts';
import { TaskProgress } from '@/components/TaskProgress';
import { TransferReceiver } from '@/components/transfer/TransferReceiver';
import { useLocalization } from '@/i18n/useLocalization';
import type { PickedFile } from '@/platform/DocumentPicker';
import { installStaffCopy } from '@/services/backup/installStaffCopy';
import { ErrorState } from '@/ui/ErrorState';

import { useReceiveTask } from './useReceiveTask';

export function StaffCopyReceiver({ deviceId }: { deviceId: string }) {
  const { t } = useLocalization();
  const context = useServiceContext();
  const dependencies = useDependencies();
  const restartApp = useRestartApp();
  const task = useReceiveTask();

  function installFile(file: PickedFile) {
    return task.runTask(async (options) => {
      await installStaffCopy(context, dependencies, { file, deviceId }, options);
      restartApp();
    });
  }

  if (task.isRunning) return <TaskProgress label={t('sync.join.installing')} task={task} />;
  if (task.error)
    return <ErrorState title={t('sync.join.failed')} error={task.error} onRetry={task.clearError} />;
  return <TransferReceiver onReceive={installFile} />;
}
