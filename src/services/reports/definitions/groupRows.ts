import type { ReportRow } from '../Report';
import type { ReportColumn } from '../reportColumns';

/** Returns one subtotal row per distinct value of column, in order of first appearance. */
export function groupRows<Row extends ReportRow, Subtotal extends ReportRow>(
  rows: readonly Row[],
  column: ReportColumn,
  createSubtotal: (subRows: Row[]) => Subtotal,
): Subtotal[] {
  const groups = new Map<unknown, Row[]>(rows.map((row) => [row[column], []]));
  for (const row of rows) groups.get(row[column])?.push(row);
  return [...groups].map(([value, subRows]) => ({ ...createSubtotal(subRows), [column]: value, subRows }));
}
