import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/ui/tokens';

/** Holds the search field and filters that stay fixed above a list. */
export function ScreenToolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
