import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRestartApp } from '@/components/contexts';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { hasErrorCode } from '@/domain/errors/DomainError';
import { RecoveryOptions } from '@/features/backup/RecoveryOptions';
import { RestoreFlow } from '@/features/backup/RestoreFlow';
import { useLocalization } from '@/i18n/useLocalization';
import type { RestoreSource } from '@/services/backup/restore';
import { Text } from '@/ui/Text';

import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';

/** ScreenHeader needs a navigator, which does not exist here. */
function RestoreTitle() {
  const { t } = useLocalization();
  return (
    <Text role="heading" variant="heading" align="center" style={styles.title}>
      {t('backup.restore.title')}
    </Text>
  );
}

/** The stored preferences are unreadable here, so the language and theme follow the device. */
export function StartupErrorScreen({ error }: { error: unknown }) {
  const restartApp = useRestartApp();
  const [restoreSource, setRestoreSource] = useState<RestoreSource | null>(null);
  const isDatabaseIntact = hasErrorCode(error, 'databaseTooNew') || hasErrorCode(error, 'storageFull');
  return (
    <AppearanceProvider>
      {restoreSource ? (
        <ScreenFrame>
          <RestoreTitle />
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

const styles = StyleSheet.create({ title: { paddingVertical: 20 } });
