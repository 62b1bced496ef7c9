import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { BarcodeRead } from '@/domain/barcode';
import { useLocalization } from '@/i18n/useLocalization';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { CameraCaption } from '../scanner/CameraCaption';
import { CameraPanel } from '../scanner/CameraPanel';
import { useWakeLock } from '../useWakeLock';

const FORMATS = ['qr'] as const;
const CAMERA_HEIGHT_FRACTION = 0.42;

interface QrScannerProps {
  /** Called when the code in view changes. May be async; its error is shown until the next code. */
  onScan: (text: string) => unknown;
  caption?: string;
}

export function QrScanner({ onScan, caption }: QrScannerProps) {
  const { t, formatError } = useLocalization();
  const { height } = useWindowDimensions();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const lastTextRef = useRef<string>(null);
  useWakeLock();
  useAnnouncement(errorMessage);

  async function handleRead({ data }: BarcodeRead) {
    if (data === lastTextRef.current) return;
    lastTextRef.current = data;
    try {
      await onScan(data);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(formatError(error));
    }
  }

  return (
    <>
      <CameraPanel
        formats={FORMATS}
        onRead={(read) => void handleRead(read)}
        height={height * CAMERA_HEIGHT_FRACTION}
        frameAspectRatio={1}
      >
        <CameraCaption kind="hint" message={caption ?? t('transfer.scanHint')} />
      </CameraPanel>
      {errorMessage !== null && <Notice tone="red" message={errorMessage} />}
    </>
  );
}
