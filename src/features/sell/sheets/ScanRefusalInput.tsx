import { use } from 'react';

import { useDependencies } from '@/components/contexts';
import { KeyboardScannerInput } from '@/components/scanner/KeyboardScannerInput';
import { DomainError } from '@/domain/errors/DomainError';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

/** A handheld scanner beeps by itself, so a scan during a sheet must show that it added nothing. */
export function ScanRefusalInput() {
  const { haptics } = useDependencies();
  const reportError = use(ErrorReporterContext);

  function refuseScan() {
    haptics.playFeedback('error');
    reportError(new DomainError('scanDuringEntry'));
  }

  return <KeyboardScannerInput onScan={refuseScan} />;
}
