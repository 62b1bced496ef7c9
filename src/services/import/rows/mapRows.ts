import { hasValidCheckDigit } from '@/domain/barcode';

import { listDataRows, type DataRow } from './listDataRows';
import { mapCells, type CellsByField } from './mapCells';
import type { Layout } from '../columns/Layout';
import type { SkippedRow, SkipReason } from '../SkippedRow';
import { hasContent, type Table, type TableRow } from '../table/Table';
import { isKeyword } from '../values/keywords';
import { parseCode } from '../values/parseCode';

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

export interface MappedRow {
  rowNumber: number;
  cells: CellsByField;
}

/** In a file without barcodes, a SKU that is a valid GTIN is also the barcode. */
function copySkusToBarcodes(rows: readonly MappedRow[], { fields }: Layout): void {
  const isOwnExport = fields.includes('otherBarcodes');
  if (isOwnExport || rows.some(({ cells }) => cells.barcode !== undefined)) return;
  for (const { cells } of rows) {
    const sku = parseCode(cells.sku ?? '') ?? '';
    if (GTIN_PATTERN.test(sku) && hasValidCheckDigit(sku)) cells.barcode = sku;
  }
}

/** A total row has the word "Total" and otherwise only numbers. */
function isTotalRow(row: TableRow): boolean {
  const words = row.filter((cell) => cell !== '' && !/\p{Nd}/u.test(String(cell)));
  return words.length === 1 && words.every((word) => isKeyword(word, 'total'));
}

function skipDataRow({ rowNumber, cells }: DataRow, reason: SkipReason): SkippedRow {
  return { rowNumber, reason, text: cells.filter((cell) => cell !== '').join(' · ') };
}

/** Assigns each data row's cells to fields. A row with no mapped content, such as Shopify's image rows, is dropped. */
export function mapRows(table: Table, layout: Layout): { rows: MappedRow[]; skippedRows: SkippedRow[] } {
  const headerRow = table[layout.headerRowIndex];
  const dataRows = listDataRows(table, layout);
  const rows: MappedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const dataRow of dataRows) {
    // An unquoted delimiter, such as a decimal comma, moves every later value into the wrong column.
    if (headerRow && hasContent(dataRow.cells.slice(headerRow.length))) {
      skippedRows.push(skipDataRow(dataRow, 'extraCells'));
    } else if (dataRow === dataRows.at(-1) && isTotalRow(dataRow.cells)) {
      skippedRows.push(skipDataRow(dataRow, 'totalRow'));
    } else {
      const cells = mapCells(dataRow.cells, layout, headerRow);
      if (Object.keys(cells).length > 0) rows.push({ rowNumber: dataRow.rowNumber, cells });
    }
  }
  copySkusToBarcodes(rows, layout);
  return { rows, skippedRows };
}
