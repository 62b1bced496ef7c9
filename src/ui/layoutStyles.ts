import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  /** Children of equal height, side by side. Give each the `fill` style. */
  columns: { flexDirection: 'row', gap: 8 },
  stack: { gap: 12 },
  screenMargins: { paddingHorizontal: SCREEN_MARGIN },
});
