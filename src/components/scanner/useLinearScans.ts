import { useEffect, useRef, useState } from 'react';

import { LINEAR_BARCODE_FORMATS, MATRIX_BARCODE_FORMATS, type BarcodeRead } from '@/domain/barcode';
import { ScanFilter } from '@/domain/ScanFilter';

import { useDependencies } from '../contexts';

const ALL_FORMATS = [...LINEAR_BARCODE_FORMATS, ...MATRIX_BARCODE_FORMATS];
const REJECTION_DELAY_MS = 500;
const LINEAR_ONLY_DURATION_MS = 3000;

/**
 * Calls onScan once per linear code that enters the view. 2D formats are requested only to explain their
 * rejection. Android reports one code per frame, so a QR code on a pack can hide its EAN: after a
 * rejection, only linear formats are requested until no code has been read for a few seconds.
 */
export function useLinearScans(onScan: (code: string) => void) {
  const { clock } = useDependencies();
  const [scanFilter] = useState(() => new ScanFilter());
  const [mode, setMode] = useState<'allFormats' | 'matrixCodeRejected' | 'linearOnly'>('allFormats');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function cancelTimer() {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
  }

  function restrictFormats(restrictedMode: 'matrixCodeRejected' | 'linearOnly') {
    setMode(restrictedMode);
    timerRef.current = setTimeout(() => {
      cancelTimer();
      setMode('allFormats');
    }, LINEAR_ONLY_DURATION_MS);
  }

  function handleRead(read: BarcodeRead) {
    if (LINEAR_BARCODE_FORMATS.some((format) => format === read.format)) {
      cancelTimer();
      if (mode !== 'allFormats') restrictFormats('linearOnly');
      if (scanFilter.registerRead(read, clock.getTime())) onScan(read.data);
    } else if (timerRef.current === undefined && !scanFilter.hasVisibleCode(clock.getTime())) {
      timerRef.current = setTimeout(() => restrictFormats('matrixCodeRejected'), REJECTION_DELAY_MS);
    }
  }

  return {
    formats: mode === 'allFormats' ? ALL_FORMATS : LINEAR_BARCODE_FORMATS,
    isMatrixCodeRejected: mode === 'matrixCodeRejected',
    handleRead,
  };
}
