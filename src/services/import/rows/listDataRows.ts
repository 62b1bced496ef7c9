import type { ImportField } from '../columns/columnAliases';
import type { Layout } from '../columns/Layout';
import { hasContent, type Table, type TableRow } from '../table/Table';

/** Loyverse and Shopify write these only on the first row of a product with variants. */
const INHERITED_FIELDS: readonly (ImportField | null)[] = [
  'name',
  'categoryName',
  'supplierName',
  'vatRateBasisPoints',
  'taxFlag',
  'unit',
  'tracksStock',
];

export interface DataRow {
  rowNumber: number;
  cells: TableRow;
}

function isUnnamedVariant(row: TableRow, { fields }: Layout): boolean {
  return (
    row[fields.indexOf('name')] === '' &&
    row.some((cell, index) => cell !== '' && fields[index] === 'variantName')
  );
}

/** Returns the non-blank rows below the header. A variant row is completed from its product's first row. */
export function listDataRows(table: Table, layout: Layout): DataRow[] {
  const dataRows: DataRow[] = [];
  let parentRow: TableRow = [];
  table.forEach((row, rowIndex) => {
    if (rowIndex <= layout.headerRowIndex || !hasContent(row)) return;
    if (isUnnamedVariant(row, layout)) {
      const cells = layout.fields.map((field, index) => {
        const cell = row[index] ?? '';
        return cell === '' && INHERITED_FIELDS.includes(field) ? (parentRow[index] ?? '') : cell;
      });
      dataRows.push({ rowNumber: rowIndex + 1, cells });
    } else {
      parentRow = row;
      dataRows.push({ rowNumber: rowIndex + 1, cells: row });
    }
  });
  return dataRows;
}
