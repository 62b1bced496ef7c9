import { uniqBy } from 'es-toolkit/array';

import { estimateTextWidthEm } from '@/domain/estimateTextWidthEm';
import type { Localization } from '@/i18n/createLocalization';

import { formatTableCell } from './formatReportValue';
import type { ReportRow } from './Report';
import { COLUMN_KINDS, type ReportColumn } from './reportColumns';

/** Returns the rows that may be the widest, so that a long table formats few cells. */
function selectCandidateRows(rows: readonly ReportRow[], column: ReportColumn): ReportRow[] {
  if (COLUMN_KINDS[column] !== 'money') return uniqBy(rows, (row) => `${row[column]} ${row.unit}`);
  const amounts = rows.map((row) => Number(row[column] ?? 0));
  return [
    { [column]: amounts.reduce((least, amount) => Math.min(least, amount), 0) },
    { [column]: amounts.reduce((greatest, amount) => Math.max(greatest, amount), 0) },
  ];
}

/** Returns the width in em at which no cell of column, and no word of its heading, wraps. */
export function measureColumn(
  rows: readonly ReportRow[],
  column: ReportColumn,
  localization: Localization,
  headingFontScale = 1,
): number {
  const headingWords = localization.t(`reports.columns.${column}`).split(' ');
  return selectCandidateRows(rows, column).reduce(
    (widthEm, row) => Math.max(widthEm, estimateTextWidthEm(formatTableCell(row, column, localization))),
    Math.max(...headingWords.map(estimateTextWidthEm)) * headingFontScale,
  );
}
