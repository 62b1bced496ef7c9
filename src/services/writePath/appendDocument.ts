import { DOCUMENT_TABLES, type DocumentRows, type DocumentTable } from '@/database/schema/documentTables';
import { insertRows } from '@/database/writeRows';
import { getCalendarDate } from '@/domain/calendarDate';
import type { DocumentType } from '@/domain/documentType';
import { buildLedgerEntries, type PostingLine } from '@/domain/ledger';

import { appendChangeLog } from './appendChangeLog';
import type { TransactionContext } from './runInTransaction';

/** A child row without the columns that appendDocument fills in. */
export type DraftRow<Table extends DocumentTable> = Omit<
  DocumentRows[Table],
  'documentId' | 'lineNumber' | 'occurredAt'
>;

export interface DocumentDraft {
  /** Generated when omitted. */
  id?: string;
  type: DocumentType;
  shiftId?: string | null;
  note?: string;
  rows: { [Table in Exclude<DocumentTable, 'document' | 'ledgerEntry'>]?: DraftRow<Table>[] };
  posting: PostingLine[];
}

/** Stores draft with its ledger entries and one change log entry, which updates the derived tables. */
export async function appendDocument(
  transaction: TransactionContext,
  draft: DocumentDraft,
): Promise<DocumentRows['document']> {
  const { database, clock, deviceId } = transaction;
  const { id = transaction.generateId(), type, shiftId = null, note = '' } = draft;
  const ledgerEntry = buildLedgerEntries(id, draft.posting);
  if (shiftId === null && ledgerEntry.some((entry) => entry.account === 'cash')) {
    throw new Error(`Cash posting without shiftId: documentId=${id}, type=${type}`);
  }

  const occurredAt = clock.getTime();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(occurredAt);
  const businessDate = getCalendarDate(occurredAt, utcOffsetMinutes);
  const header = { id, type, deviceId, shiftId, occurredAt, utcOffsetMinutes, businessDate, note };
  await insertRows(database, 'document', [header]);

  const draftRows = { ...draft.rows, ledgerEntry };
  for (const table of DOCUMENT_TABLES) {
    if (table === 'document') continue;
    // insertRows ignores lineNumber and occurredAt on tables without those columns.
    const rows = (draftRows[table] ?? []).map((row, index) => ({
      ...row,
      documentId: id,
      lineNumber: index + 1,
      occurredAt,
    }));
    await insertRows(database, table, rows);
  }

  await appendChangeLog(transaction, [{ documentId: id, entityTable: null, entityId: null, patch: null }]);
  return header;
}
