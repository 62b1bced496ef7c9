import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/i18n/useLocalization';

import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useTheme } from './theme';
import { MAXIMUM_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN } from './tokens';
import { ErrorReporterContext } from './useAsyncAction';
import { ToastContext } from './useToast';

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

interface Toast {
  message: string;
  isError: boolean;
}

/** Shows one message at a time at the top, where the keyboard cannot cover it. Touches pass through it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { formatError } = useLocalization();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback((message: string) => setToast({ message, isError: false }), []);
  const reportError = useCallback(
    (error: unknown) => setToast({ message: formatError(error), isError: true }),
    [formatError],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={layoutStyles.fill}>
      <ToastContext value={showToast}>
        <ErrorReporterContext value={reportError}>{children}</ErrorReporterContext>
      </ToastContext>
      {toast && (
        <View style={[styles.overlay, { top: insets.top + 8 }]}>
          <View
            style={[styles.toast, { backgroundColor: toast.isError ? theme.tones.red.text : theme.text }]}
          >
            <Text role="alert" variant="secondary" weight={500} color={theme.background} align="center">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.medium,
  },
});
