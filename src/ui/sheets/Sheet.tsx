import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/i18n/useLocalization';

import { useSheetRegistration } from './openSheetCount';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { Notice } from '../Notice';
import { ScrollContent } from '../ScrollContent';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { MAXIMUM_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN } from '../tokens';
import { ErrorReporterContext } from '../useAsyncAction';
import { useSheetTransition } from './useSheetTransition';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Uses the full height and leaves scrolling and margins to children, for a virtualized list. */
  isFullHeight?: boolean;
  /** Asks before a dismissal drops typed input. */
  hasUnsavedChanges?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. To open a second sheet above it, render that sheet
 * among its children: iOS presents only one of two sibling modals. Close the nested sheet first:
 * when both unmount together, iOS dismisses only the nested one.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
  hasUnsavedChanges = false,
}: SheetProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { t, direction, formatError } = useLocalization();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  const transition = useSheetTransition(requestDismissal);
  useSheetRegistration();

  function requestDismissal() {
    if (!hasUnsavedChanges) return transition.slideOut(onClose);
    transition.slideIn();
    setIsDiscardPromptVisible(true);
  }

  function reportError(error: unknown) {
    setErrorMessage(formatError(error));
    AccessibilityInfo.announceForAccessibility(formatError(error));
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={transition.isPresented}
      onRequestClose={requestDismissal}
      onShow={transition.slideIn}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: theme.backdrop, opacity: transition.backdropOpacity },
        ]}
      >
        <Pressable aria-hidden style={layoutStyles.fill} onPress={requestDismissal} />
      </Animated.View>
      {/* A modal is a separate root view, so it does not inherit the layout direction. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { direction, paddingTop: insets.top + 12 }]}
      >
        <Animated.View
          aria-modal
          onTouchStart={() => setErrorMessage(null)}
          onAccessibilityEscape={requestDismissal}
          style={[
            styles.sheet,
            isFullHeight && layoutStyles.fill,
            {
              backgroundColor: theme.background,
              borderColor: theme.fill,
              paddingBottom: insets.bottom,
              transform: [{ translateY: transition.translateY }],
            },
          ]}
        >
          <View style={styles.header} {...transition.panHandlers}>
            <Text role="heading" variant="heading" numberOfLines={2} style={layoutStyles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={requestDismissal} />
          </View>
          <ErrorReporterContext value={reportError}>
            {isFullHeight ? children : <ScrollContent>{children}</ScrollContent>}
            <View style={styles.footer}>
              {errorMessage !== null && <Notice tone="red" message={errorMessage} />}
              {isDiscardPromptVisible && (
                <Notice
                  tone="yellow"
                  message={t('common.discardTitle')}
                  action={{ label: t('common.discard'), onPress: () => transition.slideOut(onClose) }}
                />
              )}
              {footer}
            </View>
          </ErrorReporterContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    boxShadow: '0 -4px 24px #00000024',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 8,
  },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
