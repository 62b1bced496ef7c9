import { useRestartApp } from '@/components/contexts';

import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';

/** The stored preferences are unreadable here, so the language and theme follow the device. */
export function StartupErrorScreen({ error }: { error: unknown }) {
  const restartApp = useRestartApp();
  return (
    <AppearanceProvider>
      <FailureScreen titleKey="common.startupFailed" error={error} onRetry={restartApp} />
    </AppearanceProvider>
  );
}
