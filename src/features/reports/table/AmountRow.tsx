import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { formatReportValue } from '@/services/reports/formatReportValue';
import type { ReportRow } from '@/services/reports/Report';
import { Text } from '@/ui/Text';

import type { TableModel } from './useReportTable';

/** A row of a table without headings: an amount, and below it a balance or a share if there is one. */
export function AmountRow({ model, label, row }: { model: TableModel; label: ReactNode; row: ReportRow }) {
  const localization = useLocalization();
  const [value, detail] = model.figures
    .map(({ column }) => formatReportValue(row, column, localization))
    .filter(Boolean);
  return (
    <View style={styles.row}>
      <View style={styles.label}>{label}</View>
      <View style={styles.figures}>
        <Text weight={row.isTotal ? 600 : 500}>{value}</Text>
        {detail !== undefined && (
          <Text variant="label" weight={400}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  label: { flexGrow: 1, flexBasis: '40%' },
  figures: { maxWidth: '100%', alignItems: 'flex-end', marginStart: 'auto' },
});
