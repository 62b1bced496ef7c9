import FileUp from 'lucide-react-native/icons/file-up';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';

import { countBlocks, FRAMES_PER_SECOND, MAXIMUM_BLOCK_COUNT } from '@/domain/transfer/transferFrame';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { StatusMessage } from '@/ui/StatusMessage';
import { Text } from '@/ui/Text';

import { useDependencies } from '../contexts';
import { AnimatedQrCode } from './AnimatedQrCode';

const MAXIMUM_RECOMMENDED_SECONDS = 120;

/** Sends a zip to another phone: states the QR duration first, then shows the frames or shares a file. */
export function TransferSender({ bytes, fileName }: { bytes: Uint8Array; fileName: string }) {
  const { t } = useLocalization();
  const { fileSystem, sharing } = useDependencies();
  const [isShowingFrames, setIsShowingFrames] = useState(false);
  const blockCount = countBlocks(bytes.length);
  const durationSeconds = Math.ceil(blockCount / FRAMES_PER_SECOND);
  const isFileRecommended = durationSeconds > MAXIMUM_RECOMMENDED_SECONDS;

  async function shareAsFile() {
    await sharing.shareFile(await fileSystem.writeCacheFile(fileName, [bytes]), 'application/zip');
  }

  if (isShowingFrames) {
    return (
      <>
        <AnimatedQrCode bytes={bytes} />
        <Text variant="secondary" align="center">
          {t('transfer.sendingHint')}
        </Text>
        <Button variant="text" label={t('transfer.sendAsFile')} onPress={shareAsFile} />
      </>
    );
  }
  return (
    <Card>
      <StatusMessage
        icon={isFileRecommended ? FileUp : QrCodeIcon}
        tone={isFileRecommended ? 'yellow' : 'green'}
        title={
          isFileRecommended
            ? t('transfer.durationMinutes', { count: Math.ceil(durationSeconds / 60) })
            : t('transfer.durationSeconds', { count: durationSeconds })
        }
        message={t(isFileRecommended ? 'transfer.fileRecommended' : 'transfer.qrRecommended')}
      >
        {blockCount <= MAXIMUM_BLOCK_COUNT && (
          <Button
            variant={isFileRecommended ? 'secondary' : 'primary'}
            icon={QrCodeIcon}
            label={t('transfer.showCode')}
            onPress={() => setIsShowingFrames(true)}
          />
        )}
        <Button
          variant={isFileRecommended ? 'primary' : 'secondary'}
          icon={FileUp}
          label={t('transfer.sendAsFile')}
          onPress={shareAsFile}
        />
      </StatusMessage>
    </Card>
  );
}
