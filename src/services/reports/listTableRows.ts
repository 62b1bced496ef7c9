import type { ReportRow, ReportTable } from './Report';

/** Returns the rows that table holds in memory: each group before its subRows, and the total last. */
export function listTableRows({ rows, totalRow }: ReportTable): ReportRow[] {
  const bodyRows = rows.flatMap((row) => (row.subRows ? [row, ...row.subRows] : row));
  return totalRow ? [...bodyRows, { ...totalRow, isTotal: true }] : bodyRows;
}
