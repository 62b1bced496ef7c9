import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: string;
  isTotal?: boolean;
}

/** A labelled figure inside a RowGroup. Screen readers and tests read it as "label: value". */
export function ValueRow({ label, value, valueColor, isTotal = false }: ValueRowProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text weight={isTotal ? 600 : 400} style={styles.label}>
        {label}
      </Text>
      <Text weight={isTotal ? 600 : 500} color={valueColor} align="end" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, paddingVertical: 11 },
  label: { flexGrow: 1, flexBasis: '40%' },
  value: { maxWidth: '100%', marginStart: 'auto' },
});
