import Papa from 'papaparse';

import { formatDecimalText, trimFractionZeros } from '@/domain/decimalText';

import { addTextMarker } from './textMarker';

/** Without it, Excel reads a file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const DELIMITER_PATTERN = /[,;\t]/;

/** A string is always written as text, a number is an integer count, and null is an empty cell. */
export type CsvCell = string | number | { decimalText: string } | null;
export type CsvRow = readonly CsvCell[];
export type CsvRowChunks = Iterable<readonly CsvRow[]> | AsyncIterable<readonly CsvRow[]>;

/** Returns the cell of an integer scaled by 10^exponent, with every fraction digit: `12.50`. */
export function createDecimalCell(value: number | null, exponent: number): CsvCell {
  return value === null ? null : { decimalText: formatDecimalText(value, exponent) };
}

/** Like createDecimalCell, without trailing fraction zeros: `12.5`. For quantities and percentages. */
export function createTrimmedDecimalCell(value: number | null, exponent: number): CsvCell {
  return value === null ? null : { decimalText: trimFractionZeros(formatDecimalText(value, exponent)) };
}

function formatCell(cell: CsvCell, decimalSeparator: string): string | number | null {
  if (cell === null || typeof cell === 'number') return cell;
  return typeof cell === 'string' ? addTextMarker(cell) : cell.decimalText.replace('.', decimalSeparator);
}

function containsDelimiter(cell: unknown, decimalSeparator: string): boolean {
  return typeof cell === 'string' && DELIMITER_PATTERN.test(cell.replace(decimalSeparator, ''));
}

/** Yields UTF-8 bytes per row chunk. Spreadsheets expect semicolons in a region with a decimal comma. */
export async function* encodeCsv(
  rowChunks: CsvRowChunks,
  decimalSeparator: string,
): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  const options: Papa.UnparseConfig = {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: LINE_ENDING,
    // LibreOffice splits unquoted text at commas, semicolons and tabs alike.
    quotes: (cell) => containsDelimiter(cell, decimalSeparator),
  };
  yield encoder.encode(BYTE_ORDER_MARK);
  for await (const rows of rowChunks) {
    if (rows.length === 0) continue;
    const formattedRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
    yield encoder.encode(Papa.unparse(formattedRows, options) + LINE_ENDING);
  }
}
