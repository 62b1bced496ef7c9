import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/ui/theme';
import { SCREEN_MARGIN } from '@/ui/tokens';

/** Holds the primary action at the bottom of a screen, after its scrolling content. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const theme = useTheme();
  return <View style={[styles.footer, { backgroundColor: theme.background }]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
