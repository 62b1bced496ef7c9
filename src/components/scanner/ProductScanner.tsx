import { use } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { ErrorReporterContext } from '@/ui/useAsyncAction';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

import { useDependencies } from '../contexts';
import { CameraCaption, type CameraCaptionProps } from './CameraCaption';
import { CameraPanel } from './CameraPanel';
import { useLinearScans } from './useLinearScans';

interface ProductScannerProps {
  /** Called once each time that a linear code enters the view. May be async; an error is shown. */
  onScan: (code: string) => unknown;
  /** The result of the last scan. */
  caption?: CameraCaptionProps | null;
  /** Ignores scans, for example while a sheet covers the camera. */
  isPaused?: boolean;
  height?: number;
}

/** A continuous scanner for product barcodes, with a beep and a haptic. It rejects 2D codes. */
export function ProductScanner({ onScan, caption, isPaused = false, height }: ProductScannerProps) {
  const { t } = useLocalization();
  const { sound, haptics } = useDependencies();
  const reportError = use(ErrorReporterContext);
  const defaultHeight = useIsShortScreen() ? 116 : 164;

  async function handleScan(code: string) {
    if (isPaused) return;
    sound.playScanBeep();
    haptics.playFeedback('scan');
    await onScan(code);
  }

  const { formats, isMatrixCodeRejected, handleRead } = useLinearScans(
    (code) => void handleScan(code).catch(reportError),
  );
  const rejectionMessage = isMatrixCodeRejected ? t('common.scanner.matrixCodeRejected') : null;
  useAnnouncement(rejectionMessage);

  return (
    <CameraPanel
      formats={formats}
      onRead={handleRead}
      height={height ?? defaultHeight}
      frameAspectRatio={1.85}
    >
      {rejectionMessage === null ? (
        <CameraCaption kind="hint" message={t('common.scanner.hint')} {...caption} />
      ) : (
        <CameraCaption kind="warning" message={rejectionMessage} />
      )}
    </CameraPanel>
  );
}
