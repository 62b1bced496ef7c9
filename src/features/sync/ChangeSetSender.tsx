import { View } from 'react-native';

import { TaskProgress } from '@/components/TaskProgress';
import { TransferSender } from '@/components/transfer/TransferSender';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { OutgoingChangeSet } from './useOutgoingChangeSet';

interface ChangeSetSenderProps {
  recipientDeviceId: string;
  changeSet: OutgoingChangeSet;
}

export function ChangeSetSender({ recipientDeviceId, changeSet }: ChangeSetSenderProps) {
  const { t } = useLocalization();
  const { task, content, prepareChangeSet } = changeSet;
  if (task.isRunning) return <TaskProgress label={t('sync.preparing')} task={task} />;
  if (!content)
    return <Button label={t('common.retry')} onPress={() => prepareChangeSet({ recipientDeviceId })} />;
  return (
    <>
      <TransferSender bytes={content.bytes} fileName={content.fileName} />
      <View>
        <Button
          variant="text"
          label={t(content.includesEverything ? 'sync.send.changesOnly' : 'sync.send.everything')}
          onPress={() =>
            prepareChangeSet({ recipientDeviceId, includesEverything: !content.includesEverything })
          }
        />
        {!content.includesEverything && (
          <Text variant="secondary" align="center">
            {t('sync.send.everythingHint')}
          </Text>
        )}
      </View>
    </>
  );
}
