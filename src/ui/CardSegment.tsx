import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { RADIUS } from './tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualized list look like one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: theme.surface },
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: theme.fill }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: 16 },
  first: { borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium },
  last: { borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
  divider: { height: 1 },
});
