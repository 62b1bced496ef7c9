import { DOCUMENT_ROW_SCHEMAS, DOCUMENT_TABLES } from '@/database/schema/documentTables';
import { insertRows } from '@/database/writeRows';

import { decodeColumns, type Columns } from './changeSetFormat';
import type { TransactionContext } from '../writePath/runInTransaction';

/** Inserts only the rows of documentIds, so that a change set cannot add rows to a stored document. */
export async function insertPageDocuments(
  { database }: TransactionContext,
  tables: Record<string, Columns>,
  documentIds: ReadonlySet<string | null>,
): Promise<void> {
  for (const table of DOCUMENT_TABLES) {
    const rows = decodeColumns(DOCUMENT_ROW_SCHEMAS[table], tables[table] ?? {});
    await insertRows(
      database,
      table,
      rows.filter((row) => documentIds.has('id' in row ? row.id : row.documentId)),
    );
  }
}
