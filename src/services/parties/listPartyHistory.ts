import { sql, type InferResult, type SqlBool } from 'kysely';

import type { Database } from '@/database/Database';
import type { Money } from '@/domain/money';
import type { PartyKey } from '@/domain/party';

import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { getParty } from './getParty';
import { IS_REVERSED } from './reversePartyPayment';

interface HistoryCursor {
  occurredAt: number;
  documentId: string;
  /** The running balance of the next page's first entry, so that no page sums earlier history. */
  balance: Money;
}

function selectTransactions(database: Database, partyId: string) {
  return database
    .selectFrom('partyHistory as entry')
    .select([
      'documentId',
      'occurredAt',
      'amount',
      'method',
      'type',
      'shiftId',
      'businessDate',
      'note',
      'lineCount',
      IS_REVERSED.as('isReversed'),
    ])
    .where('partyId', '=', partyId)
    .orderBy('occurredAt', 'desc')
    .orderBy('documentId', 'desc');
}

export type PartyHistoryEntry = InferResult<ReturnType<typeof selectTransactions>>[number] & {
  /** The party's balance after this entry. */
  balance: Money;
};

/** Returns a page of the party's transactions, newest first. */
export async function listPartyHistory(
  context: ServiceContext,
  { cursor, ...partyKey }: PartyKey & { cursor?: HistoryCursor | null },
): Promise<Page<PartyHistoryEntry, HistoryCursor>> {
  const party = await getParty(context, partyKey);
  let transactions = selectTransactions(context.database, party.id).limit(PAGE_LIMIT);
  if (cursor) {
    transactions = transactions.where(
      sql<SqlBool>`(occurredAt, documentId) < (${cursor.occurredAt}, ${cursor.documentId})`,
    );
  }

  const entries: PartyHistoryEntry[] = [];
  let balance = cursor?.balance ?? party.balance;
  for (const row of await transactions.execute()) {
    entries.push({ ...row, balance });
    balance -= row.amount;
  }
  return createPage(entries, ({ occurredAt, documentId }) => ({ occurredAt, documentId, balance }));
}
