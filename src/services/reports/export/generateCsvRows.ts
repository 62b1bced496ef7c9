import { QUANTITY_EXPONENT } from '@/domain/quantity';
import { PERCENT_EXPONENT } from '@/domain/vat';
import type { Localization } from '@/i18n/createLocalization';

import { readTableRows } from './readTableRows';
import { createDecimalCell, createTrimmedDecimalCell, type CsvCell, type CsvRow } from '../../csv/encodeCsv';
import { divideProgress } from '../../divideProgress';
import type { LongTaskOptions } from '../../longTask';
import type { Report, ReportRow } from '../Report';
import { COLUMN_KINDS, type ReportColumn } from '../reportColumns';

interface CsvOptions extends LongTaskOptions {
  businessName: string;
  localization: Localization;
}

/** A quantity takes two cells, so that its unit does not turn the number into text. */
function createCells(row: ReportRow, column: ReportColumn, { t, currencyExponent }: Localization): CsvCell[] {
  const value = row[column] ?? null;
  const number = typeof value === 'number' ? value : null;
  switch (COLUMN_KINDS[column]) {
    case 'money':
      return [createDecimalCell(number, currencyExponent)];
    case 'percent':
      return [createTrimmedDecimalCell(number, PERCENT_EXPONENT)];
    case 'quantity':
      return [
        createTrimmedDecimalCell(number, QUANTITY_EXPONENT),
        row.unit ? t(`common.units.${row.unit}`) : null,
      ];
    default:
      return [value];
  }
}

function createHeadings(column: ReportColumn, { t }: Localization): string[] {
  const heading = t(`reports.columns.${column}`);
  if (COLUMN_KINDS[column] === 'quantity') return [heading, t('reports.unit')];
  return [COLUMN_KINDS[column] === 'percent' ? `${heading} (%)` : heading];
}

/** Yields the title, key figures and notices of report, then each table after an empty row. */
export async function* generateCsvRows(report: Report, options: CsvOptions): AsyncGenerator<CsvRow[]> {
  const { title, range, keyFigures, notices, tables } = report;
  const { businessName, localization } = options;
  yield [
    [title, businessName, range.startDate, range.endDate, localization.currencyCode],
    ...keyFigures.columns.map((column) => [
      ...createHeadings(column, localization),
      ...createCells(keyFigures.row, column, localization),
    ]),
    ...notices.map((notice) => [notice.message]),
  ];

  const startStep = divideProgress(options, tables.length);
  for (const table of tables) {
    const columns = [...table.labelColumns, ...table.figureColumns];
    const createRow = (row: ReportRow): CsvRow => {
      const cells = columns.flatMap((column) => createCells(row, column, localization));
      if (row.isTotal) cells[0] ??= localization.t('common.total');
      return cells;
    };
    yield [
      [],
      [table.title, table.subtitle ?? null],
      columns.flatMap((column) => createHeadings(column, localization)),
    ];
    for await (const rows of readTableRows(table, startStep(1))) {
      // Group subtotals are left out, because a spreadsheet's SUM would count their rows twice.
      yield rows.filter((row) => !row.subRows).map(createRow);
    }
  }
}
