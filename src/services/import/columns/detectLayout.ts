import { compact, maxBy } from 'es-toolkit/array';

import { IMPORT_ENTITIES, type ImportEntity } from './columnAliases';
import { hasKeyColumn, NO_HEADER_ROW, type Layout } from './Layout';
import { matchColumnNames } from './matchColumnNames';
import type { Table, TableRow } from '../table/Table';

export const HEADER_SEARCH_ROW_COUNT = 20;

/** Columns past this limit are ignored. */
const MAXIMUM_COLUMN_COUNT = 500;

function countKnownNames(entity: ImportEntity, row: TableRow): number {
  const nameCount = compact(matchColumnNames(entity, row.slice(0, MAXIMUM_COLUMN_COUNT))).length;
  // One known word beside a number is data: `adet` is both a unit and a name of the quantity column.
  return nameCount === 1 && row.some((cell) => /^\P{L}?\p{Nd}/u.test(String(cell))) ? 0 : nameCount;
}

function listKnownNameCounts(entity: ImportEntity, table: Table): number[] {
  return table.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => countKnownNames(entity, row));
}

/** Returns the number of known column names in the most likely header row, for any entity. */
export function countKnownColumns(table: Table): number {
  return Math.max(0, ...IMPORT_ENTITIES.flatMap((entity) => listKnownNameCounts(entity, table)));
}

function isFlagColumn(rows: Table, columnIndex: number): boolean {
  return compact(rows.map((row) => row[columnIndex])).every((cell) => !/\d/.test(String(cell)));
}

/** Maps the columns by the names in the row at headerRowIndex. */
function createLayout(entity: ImportEntity, table: Table, headerRowIndex: number): Layout {
  const columnCount = Math.min(maxBy(table, (row) => row.length)?.length ?? 0, MAXIMUM_COLUMN_COUNT);
  const headerRow = Array.from({ length: columnCount }, (_, index) => table[headerRowIndex]?.[index] ?? '');
  const sampleRows = table.slice(headerRowIndex + 1, headerRowIndex + HEADER_SEARCH_ROW_COUNT);
  // A column named `VAT (10%)` may hold VAT amounts instead of flags.
  const fields = matchColumnNames(entity, headerRow).map((field, index) =>
    field === 'taxFlag' && !isFlagColumn(sampleRows, index) ? null : field,
  );
  return { headerRowIndex, fields };
}

/** Takes the first row with the most known column names as the header, which skips title rows. */
export function detectLayout(entity: ImportEntity, table: Table): Layout {
  const nameCounts = listKnownNameCounts(entity, table);
  const greatestCount = Math.max(0, ...nameCounts);
  return createLayout(entity, table, greatestCount === 0 ? NO_HEADER_ROW : nameCounts.indexOf(greatestCount));
}

/** Keeps the current mapping when the new header row does not name a key column. */
export function changeHeaderRow(
  entity: ImportEntity,
  table: Table,
  layout: Layout,
  headerRowIndex: number,
): Layout {
  const headerLayout = createLayout(entity, table, headerRowIndex);
  return hasKeyColumn(headerLayout) ? headerLayout : { ...layout, headerRowIndex };
}
