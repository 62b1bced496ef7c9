import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_KINDS, type ReportColumn } from '@/services/reports/reportColumns';

import type { TableModel } from './useReportTable';

/** By the kind of a table's first column. With less room, the figures move below the label. */
const MINIMUM_LABEL_WIDTHS: Record<string, number> = { text: 100, date: 90, percent: 44 };

interface GridRowProps {
  model: TableModel;
  label: ReactNode;
  renderFigure: (column: ReportColumn) => ReactNode;
}

/** Lays out the heading and every row of a grid alike, so that they wrap alike and never scroll sideways. */
export function GridRow({ model, label, renderFigure }: GridRowProps) {
  const { fontScale } = useWindowDimensions();
  const [labelColumn] = model.table.labelColumns;
  const labelWidth = (MINIMUM_LABEL_WIDTHS[COLUMN_KINDS[labelColumn]] ?? 0) * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis: labelWidth }]}>{label}</View>
      <View style={[styles.row, styles.figures]}>
        {model.figures.map(({ column, width }) => (
          <View key={column} style={[styles.figure, { width }]}>
            {renderFigure(column)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { flexGrow: 1.5, flexShrink: 1 },
  figures: { flexGrow: 1, maxWidth: '100%' },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
