import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from './tokens';

export const scrollContentStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});

/** A scrolling stack inside the screen margins. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={scrollContentStyles.content}>
      {children}
    </ScrollView>
  );
}
