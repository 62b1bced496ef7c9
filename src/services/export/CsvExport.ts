import type { CellFormatters } from './createCellFormatters';
import type { CsvCell } from '../csv/encodeCsv';
import type { ServiceContext } from '../ServiceContext';

/** Small enough to format within a few frames on a phone. */
export const EXPORT_PAGE_SIZE = 250;

export type ExportColumn<Row> = [title: string, getCell: (row: Row) => CsvCell];

export interface CsvExport<Row> {
  /** Returns the rows after lastRow, by keyset. An empty page ends the export. */
  listPage: (context: ServiceContext, lastRow: Row | undefined) => Promise<Row[]>;
  listColumns: (formatters: CellFormatters) => ExportColumn<Row>[];
  /** Returns a function that estimates the completed fraction after each page. */
  createProgressEstimator: (
    context: ServiceContext,
  ) => Promise<(exportedRowCount: number, lastRow: Row) => number>;
}
