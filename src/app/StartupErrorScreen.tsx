import { useState } from 'react';

import { useRestartApp } from '@/components/contexts';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { hasErrorCode } from '@/domain/errors/DomainError';
import { RecoveryOptions } from '@/features/backup/RecoveryOptions';
import { RestoreFlow } from '@/features/backup/RestoreFlow';
import type { RestoreSource } from '@/services/backup/restore';

import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';

/** The stored preferences are unreadable here, so the language and theme follow the device. */
export function StartupErrorScreen({ error }: { error: unknown }) {
  const restartApp = useRestartApp();
  const [restoreSource, setRestoreSource] = useState<RestoreSource | null>(null);
  const isDatabaseIntact = hasErrorCode(error, 'databaseTooNew') || hasErrorCode(error, 'storageFull');
  return (
    <AppearanceProvider>
      {restoreSource ? (
        <ScreenFrame>
          <RestoreFlow liveContext={null} source={restoreSource} onCancel={() => setRestoreSource(null)} />
        </ScreenFrame>
      ) : (
        <FailureScreen titleKey="common.startupFailed" error={error} onRetry={restartApp}>
          {!isDatabaseIntact && (
            <RecoveryOptions onSelectCopy={(localCopy) => setRestoreSource({ localCopy })} />
          )}
        </FailureScreen>
      )}
    </AppearanceProvider>
  );
}
