import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from './tokens';

/** A scrolling row of chips that extends over its parent's screen margins. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding holds the chips' hit slop, which a scroll view would clip.
const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -6 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
});
