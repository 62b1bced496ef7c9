import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { TransferSender } from '@/components/transfer/TransferSender';
import { useLongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import { createArchiveFile } from '@/services/backup/createArchiveFile';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

export function DataTransferScreen({ navigation }: ScreenProps<'DataTransfer'>) {
  const { t } = useLocalization();
  const context = useServiceContext();
  const dependencies = useDependencies();
  const task = useLongTask();
  const [archive, setArchive] = useState<{ bytes: Uint8Array; fileName: string } | null>(null);

  async function prepareArchive() {
    const file = await task.runTask((options) =>
      createArchiveFile(context, dependencies, { staffDeviceId: null }, options),
    );
    if (file) setArchive({ bytes: await dependencies.fileSystem.readFile(file.uri), fileName: file.name });
  }

  const actions = (
    <>
      <Button label={t('transfer.send')} onPress={prepareArchive} />
      <Button
        variant="secondary"
        label={t('transfer.receive')}
        onPress={() => navigation.navigate('ReceiveTransfer')}
      />
    </>
  );
  return (
    <Screen title={t('settings.dataTransfer')}>
      {archive ? (
        <ScrollContent>
          <Text align="center">{t('transfer.sendInstructions')}</Text>
          <TransferSender {...archive} />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={QrCode}
          accentIcons={[Store, Smartphone, WifiOff]}
          title={t('transfer.title')}
          message={t('transfer.message')}
        >
          {task.isRunning ? <TaskProgress label={t('transfer.preparing')} task={task} /> : actions}
        </EmptyState>
      )}
    </Screen>
  );
}
