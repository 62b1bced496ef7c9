import type { Layout } from '../columns/Layout';
import { parseHeaderRate } from '../columns/parseHeaderRate';
import type { Cell, TableRow } from '../table/Table';
import type { RecordField } from '../values/fieldParsers';
import { isKeyword, parseFlag } from '../values/keywords';

/** What people and exports write for "no value". In a name or a note it is text. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|n\/a|null)$/i;
const FREE_TEXT_FIELDS: readonly RecordField[] = ['name', 'categoryName', 'supplierName', 'note'];

export type CellsByField = Partial<Record<RecordField, Cell>>;

/** Adds the rate of a tax column to vatCell, as a percentage. Any text but yes or no is passed on as a rate. */
function addTaxFlag(vatCell: Cell | undefined, flagCell: Cell, columnName: Cell = ''): Cell {
  if (typeof vatCell === 'string') return vatCell;
  const isTaxed = parseFlag(flagCell);
  const percentage = isTaxed ? parseHeaderRate(String(columnName)) : 0;
  return isTaxed === null || percentage === null ? flagCell : (vatCell ?? 0) + percentage;
}

/** Returns the non-blank cells of row. */
export function mapCells(row: TableRow, { fields }: Layout, headerRow: TableRow | undefined): CellsByField {
  const cells: CellsByField = {};
  const nameSuffixes: Cell[] = [];
  fields.forEach((field, index) => {
    const cell = row[index] ?? '';
    if (field === null || cell === '') return;
    if (field === 'variantName' || field === 'lastName') {
      if (!isKeyword(cell, 'defaultVariant')) nameSuffixes.push(cell);
    } else if (field === 'taxFlag') {
      cells.vatRateBasisPoints = addTaxFlag(cells.vatRateBasisPoints, cell, headerRow?.[index]);
    } else if (field === 'salePrice' && !/\d/.test(String(cell)) && isKeyword(cell, 'openPrice')) {
      cells.isOpenPrice = 'yes';
    } else if (!PLACEHOLDER_PATTERN.test(String(cell)) || FREE_TEXT_FIELDS.includes(field)) {
      cells[field] = cell;
    }
  });
  if (cells.name !== undefined && nameSuffixes.length > 0)
    cells.name = [cells.name, ...nameSuffixes].join(' ');
  return cells;
}
