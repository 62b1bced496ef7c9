import type { FallbackProps } from 'react-error-boundary';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  return <FailureScreen titleKey="common.renderFailed" error={error} onRetry={resetErrorBoundary} />;
}
