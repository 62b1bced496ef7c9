import { use } from 'react';

import { DomainError } from '@/domain/errors/DomainError';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useDependencies } from '../contexts';
import { KeyboardScannerInput } from './KeyboardScannerInput';

/** A handheld scanner beeps by itself, so a scan during a sheet or a payment must show that it added nothing. */
export function ScanRefusalInput() {
  const { haptics } = useDependencies();
  const reportError = use(ErrorReporterContext);

  function refuseScan() {
    haptics.playFeedback('error');
    reportError(new DomainError('scanDuringEntry'));
  }

  return <KeyboardScannerInput onScan={refuseScan} />;
}
