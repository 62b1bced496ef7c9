import FileDown from 'lucide-react-native/icons/file-down';
import { use, useState } from 'react';

import { hasErrorCode } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import type { PickedFile } from '@/platform/DocumentPicker';
import { MAXIMUM_ARCHIVE_BYTE_COUNT } from '@/services/backup/archive/archiveLimits';
import { createTransferDecoder } from '@/services/transfer/qrTransfer';
import { Button } from '@/ui/Button';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useDependencies } from '../contexts';
import { TaskProgress } from '../TaskProgress';
import { QrScanner } from './QrScanner';

const RECEIVED_FILE_NAME = 'transfer.zip';

/** Receives what a TransferSender sends, through the camera or as a picked file. */
export function TransferReceiver({ onReceive }: { onReceive: (file: PickedFile) => unknown }) {
  const { t } = useLocalization();
  const { crypto, documentPicker, fileSystem, haptics } = useDependencies();
  const reportError = use(ErrorReporterContext);
  const [decodeFrame, setDecodeFrame] = useState(() => createTransferDecoder(crypto));
  const [completedFraction, setCompletedFraction] = useState(0);

  function resetTransfer() {
    setDecodeFrame(() => createTransferDecoder(crypto));
    setCompletedFraction(0);
  }

  async function deliverPayload(payload: Uint8Array) {
    haptics.playFeedback('success');
    const uri = await fileSystem.writeCacheFile(RECEIVED_FILE_NAME, [payload]);
    await onReceive({ uri, name: RECEIVED_FILE_NAME, byteCount: payload.length });
  }

  /** The scanner clears a thrown error on the sender's next frame, so an error of the whole transfer is reported. */
  async function handleScan(text: string) {
    try {
      const result = await decodeFrame(text);
      setCompletedFraction(result.completedFraction);
      if (result.payload) deliverPayload(result.payload).catch(reportError);
    } catch (error) {
      if (!hasErrorCode(error, 'transferDamaged')) throw error;
      reportError(error);
    }
  }

  async function receivePickedFile() {
    const file = await documentPicker.pickFile(MAXIMUM_ARCHIVE_BYTE_COUNT);
    if (file) await onReceive(file);
  }

  return (
    <>
      <QrScanner onScan={handleScan} />
      {completedFraction > 0 ? (
        <TaskProgress
          label={t('transfer.receiving')}
          task={{ completedFraction, cancelTask: resetTransfer }}
        />
      ) : (
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('transfer.pickFile')}
          onPress={receivePickedFile}
        />
      )}
    </>
  );
}
