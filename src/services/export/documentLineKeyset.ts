import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { DocumentRows } from '@/database/schema/documentTables';

type LineKey = Pick<DocumentRows['document'], 'businessDate' | 'occurredAt' | 'id'> & { lineNumber: number };

/** The order of the documentByDate index, then of each document's lines. */
export const DOCUMENT_LINE_ORDER = sql`document.businessDate, document.occurredAt, document.id, lineNumber`;

/** Returns the condition for the lines that follow lastLine in DOCUMENT_LINE_ORDER. */
export function buildAfterLineCondition(lastLine: LineKey | undefined): RawBuilder<SqlBool> {
  if (!lastLine) return sql`true`;
  const { businessDate, occurredAt, id, lineNumber } = lastLine;
  return sql`(document.businessDate, document.occurredAt, document.id) >= (${businessDate}, ${occurredAt}, ${id})
    and (document.id <> ${id} or lineNumber > ${lineNumber})`;
}
