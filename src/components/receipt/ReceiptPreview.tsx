import { StyleSheet, View } from 'react-native';

import type { Receipt, ReceiptRow } from '@/services/receipts/Receipt';
import { RowGroup } from '@/ui/RowGroup';
import { Text, type TextProps } from '@/ui/Text';

const TEXT_PROPS: Record<ReceiptRow['style'], TextProps> = {
  title: { variant: 'heading', align: 'center' },
  centered: { variant: 'secondary', align: 'center' },
  plain: { variant: 'body' },
  detail: { variant: 'secondary' },
  total: { variant: 'subtitle' },
};

function PreviewRow({ style, label, value }: ReceiptRow) {
  return (
    <View accessible style={styles.row}>
      <Text {...TEXT_PROPS[style]} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text {...TEXT_PROPS[style]} style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

export function ReceiptPreview({ receipt }: { receipt: Receipt }) {
  return (
    <RowGroup>
      {receipt.sections.map((rows, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          {rows.map((row, rowIndex) => (
            <PreviewRow key={rowIndex} {...row} />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, paddingVertical: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { flexGrow: 1, flexBasis: '40%' },
  value: { maxWidth: '100%', marginStart: 'auto' },
});
