import {
  createExpandedRowModel,
  createSortedRowModel,
  rowExpandingFeature,
  rowSortingFeature,
  tableFeatures,
  useTable,
  type ColumnDef,
  type Row,
} from '@tanstack/react-table';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Language } from '@/domain/language';
import { useLocalization } from '@/i18n/useLocalization';
import { listTableRows } from '@/services/reports/listTableRows';
import { measureColumn } from '@/services/reports/measureColumn';
import type { ReportRow, ReportTable } from '@/services/reports/Report';
import { COLUMN_KINDS, type ReportColumn } from '@/services/reports/reportColumns';
import { TEXT_VARIANTS } from '@/ui/typography';

const features = tableFeatures({
  rowSortingFeature,
  rowExpandingFeature,
  sortedRowModel: createSortedRowModel(),
  expandedRowModel: createExpandedRowModel(),
});

export type TableRowModel = Row<typeof features, ReportRow>;
export type TableModel = ReturnType<typeof useReportTable>;

function defineColumns(table: ReportTable, language: Language): ColumnDef<typeof features, ReportRow>[] {
  const collator = new Intl.Collator(language);
  return [...table.labelColumns, ...table.figureColumns].map((column) => ({
    id: column,
    accessorFn: (row) => row[column] ?? undefined,
    sortDescFirst: COLUMN_KINDS[column] !== 'text',
    sortUndefined: 'last',
    sortFn: ({ original: first }, { original: second }) =>
      typeof first[column] === 'number'
        ? first[column] - Number(second[column])
        : collator.compare(String(first[column]), String(second[column])),
  }));
}

/** Returns the width in points that the widest figure of each of columns needs. */
function useFigureWidths(table: ReportTable, columns: ReportColumn[]) {
  const localization = useLocalization();
  const { secondary, label } = TEXT_VARIANTS;
  const fontSize = secondary.fontSize * Math.min(useWindowDimensions().fontScale, secondary.maximumScale);
  const headingFontScale = label.fontSize / secondary.fontSize;
  return useMemo(() => {
    const rows = listTableRows(table);
    return columns.map((column) => ({
      column,
      width: Math.ceil(measureColumn(rows, column, localization, headingFontScale) * fontSize),
    }));
  }, [columns, fontSize, headingFontScale, localization, table]);
}

/** Holds the sorting, the expanded groups and the visible column set of table. */
export function useReportTable(table: ReportTable) {
  const { language, direction } = useLocalization();
  const [columnSetIndex, setColumnSetIndex] = useState(0);
  const visibleColumns = table.columnSets?.[columnSetIndex]?.columns ?? table.figureColumns;
  const instance = useTable({
    features,
    columns: useMemo(() => defineColumns(table, language), [language, table]),
    data: table.rows,
    getSubRows: (row) => row.subRows,
    enableSorting: table.isSortable ?? false,
  });
  return {
    table,
    columnSetIndex,
    setColumnSetIndex,
    figures: useFigureWidths(table, visibleColumns),
    /** A grid has column headings. Otherwise a row shows its first figure with the second below it. */
    isGrid: visibleColumns.length > 1 && visibleColumns[0] !== 'amount',
    /** Digits run left to right in every language, so decimals line up only on the right. */
    figureAlignment: direction === 'rtl' ? ('start' as const) : ('end' as const),
    rows: instance.getRowModel().rows,
    getColumn: (column: ReportColumn) => instance.getColumn(column),
  };
}
