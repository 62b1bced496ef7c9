/** Only a workbook has number cells. A blank cell is an empty string. */
export type Cell = string | number;
export type TableRow = readonly Cell[];

/** Includes blank rows, so that index + 1 is the row number that a spreadsheet shows. */
export type Table = readonly TableRow[];

export function hasContent(row: TableRow): boolean {
  return row.some((cell) => cell !== '');
}
