import { use, useEffect, useState } from 'react';

import { FRAMES_PER_SECOND } from '@/domain/transfer/transferFrame';
import { useLocalization } from '@/i18n/useLocalization';
import { createTransferEncoder } from '@/services/transfer/qrTransfer';
import { LoadingState } from '@/ui/LoadingState';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useDependencies } from '../contexts';
import { QrCode } from './QrCode';

/** Loops over the transfer frames of bytes until it is unmounted. */
export function AnimatedQrCode({ bytes }: { bytes: Uint8Array }) {
  const { t } = useLocalization();
  const { crypto } = useDependencies();
  const reportError = use(ErrorReporterContext);
  const [encoder, setEncoder] = useState<{ encodeFrame: (frameCounter: number) => string } | null>(null);
  const [frameCounter, setFrameCounter] = useState(0);

  useEffect(() => {
    createTransferEncoder(crypto, bytes).then((encodeFrame) => setEncoder({ encodeFrame }), reportError);
    const timer = setInterval(() => setFrameCounter((counter) => counter + 1), 1000 / FRAMES_PER_SECOND);
    return () => clearInterval(timer);
  }, [bytes, crypto, reportError]);

  return encoder ? (
    <QrCode text={encoder.encodeFrame(frameCounter)} label={t('transfer.code')} />
  ) : (
    <LoadingState />
  );
}
