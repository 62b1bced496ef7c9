import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/ui/theme';
import { MAXIMUM_CONTENT_WIDTH } from '@/ui/tokens';

/** The background, safe area and readable width of a screen. */
export function ScreenFrame({
  children,
  isFullWidth = false,
}: {
  children: ReactNode;
  isFullWidth?: boolean;
}) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: isInsideTabs ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.frame, padding, { backgroundColor: theme.background }]}>
      <View style={[styles.content, !isFullWidth && styles.readableWidth]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  readableWidth: { maxWidth: MAXIMUM_CONTENT_WIDTH },
});
