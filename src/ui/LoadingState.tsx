import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { useTheme } from './theme';

/** Most local queries finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const theme = useTheme();
  const { t } = useLocalization();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={theme.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
});
