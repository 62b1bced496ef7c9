import FileDown from 'lucide-react-native/icons/file-down';
import { use, useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import type { PickedFile } from '@/platform/DocumentPicker';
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

  async function handleScan(text: string) {
    const result = await decodeFrame(text);
    setCompletedFraction(result.completedFraction);
    // The scanner would clear this error on the sender's next frame.
    if (result.payload) deliverPayload(result.payload).catch(reportError);
  }

  async function receivePickedFile() {
    const file = await documentPicker.pickFile();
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
