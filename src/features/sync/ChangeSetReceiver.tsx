import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { TaskProgress } from '@/components/TaskProgress';
import { TransferReceiver } from '@/components/transfer/TransferReceiver';
import type { MergeConfirmationCode } from '@/domain/errors/SyncErrorCode';
import { useLocalization } from '@/i18n/useLocalization';
import type { PickedFile } from '@/platform/DocumentPicker';
import { mergeChangeSet, type MergeResult } from '@/services/sync/mergeChangeSet';
import { readChangeSetFile } from '@/services/sync/readChangeSetFile';
import { Card } from '@/ui/Card';

import { MergeFailure } from './MergeFailure';
import { useReceiveTask } from './useReceiveTask';

interface ChangeSetReceiverProps {
  onMerge: (result: MergeResult) => void;
  onSendFirst: (recipientDeviceId: string) => unknown;
  onCancel: () => void;
}

interface MergeAttempt {
  file: PickedFile;
  confirmedCodes: MergeConfirmationCode[];
}

export function ChangeSetReceiver({ onMerge, onSendFirst, onCancel }: ChangeSetReceiverProps) {
  const { t } = useLocalization();
  const { crypto, fileSystem } = useDependencies();
  const runMerge = useCommand(mergeChangeSet);
  const task = useReceiveTask();
  const [attempt, setAttempt] = useState<MergeAttempt | null>(null);

  async function mergeFile(file: PickedFile, confirmedCodes: MergeConfirmationCode[]) {
    setAttempt({ file, confirmedCodes });
    const result = await task.runTask(async (options) =>
      runMerge(crypto, { bytes: await readChangeSetFile(fileSystem, file), confirmedCodes }, options),
    );
    if (result) onMerge(result);
  }

  if (task.isRunning) return <TaskProgress label={t('sync.receive.merging')} task={task} />;
  if (!task.error || !attempt) return <TransferReceiver onReceive={(file) => mergeFile(file, [])} />;
  return (
    <Card style={styles.card}>
      <MergeFailure
        error={task.error}
        onConfirm={(code) => mergeFile(attempt.file, [...attempt.confirmedCodes, code])}
        onSendFirst={onSendFirst}
        onRetry={task.clearError}
        onCancel={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
