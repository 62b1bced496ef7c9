import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { TransferReceiver } from '@/components/transfer/TransferReceiver';
import { useLocalization } from '@/i18n/useLocalization';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

export function ReceiveTransferScreen({ navigation }: ScreenProps<'ReceiveTransfer'>) {
  const { t } = useLocalization();
  return (
    <Screen title={t('transfer.receive')}>
      <ScrollContent>
        <Text align="center">{t('transfer.receiveInstructions')}</Text>
        <TransferReceiver onReceive={(file) => navigation.replace('RestoreBackup', { file })} />
      </ScrollContent>
    </Screen>
  );
}
