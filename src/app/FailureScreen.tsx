import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { useLocalization } from '@/i18n/useLocalization';
import { ErrorState } from '@/ui/ErrorState';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

interface FailureScreenProps {
  titleKey: 'common.startupFailed' | 'common.renderFailed';
  error: unknown;
  onRetry: () => void;
  /** Further recovery actions. */
  children?: ReactNode;
}

export function FailureScreen({ titleKey, error, onRetry, children }: FailureScreenProps) {
  const { t } = useLocalization();
  return (
    <ScreenFrame>
      <ScrollContent>
        <View style={styles.content}>
          <ErrorState title={t(titleKey)} error={error} onRetry={onRetry}>
            {children}
            <Text variant="secondary" align="center">
              {t('common.nothingDeleted')}
            </Text>
          </ErrorState>
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
