import type { Localization } from '@/i18n/createLocalization';

import { listDataRows } from './rows/listDataRows';
import type { ParseRequest } from './rows/parseRecords';
import type { SkippedRow } from './SkippedRow';
import type { TableRow } from './table/Table';
import type { CsvRow } from '../csv/encodeCsv';

function convertCells(row: TableRow = []): CsvRow {
  return row.map((cell) => (typeof cell === 'number' ? { decimalText: String(cell) } : cell));
}

/** Returns the skipped rows with their original columns, so that the repaired file imports like the first. */
export function buildSkippedRowsCsv(
  { table, layout }: ParseRequest,
  skippedRows: readonly SkippedRow[],
  t: Localization['t'],
): CsvRow[] {
  const cellsByRowNumber = new Map(listDataRows(table, layout).map((row) => [row.rowNumber, row.cells]));
  return [
    [
      t('importExport.columns.rowNumber'),
      t('importExport.columns.problem'),
      ...convertCells(table[layout.headerRowIndex]),
    ],
    ...skippedRows.map(({ rowNumber, reason }) => [
      rowNumber,
      t(`importExport.reasons.${reason}`),
      ...convertCells(cellsByRowNumber.get(rowNumber)),
    ]),
  ];
}
