import { sql } from 'kysely';

export const PAGE_SIZE = 25;

/** A literal, because SQLite compiles a statement again each time that its limit is bound. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE);

export interface Page<Row, Cursor> {
  rows: Row[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Builds a page from the rows of a query that was limited to PAGE_SIZE. */
export function createPage<Row, Cursor>(
  rows: Row[],
  getNextCursor: (lastRow: Row) => Cursor,
): Page<Row, Cursor> {
  const lastRow = rows[PAGE_SIZE - 1];
  return { rows, nextCursor: lastRow === undefined ? null : getNextCursor(lastRow) };
}
