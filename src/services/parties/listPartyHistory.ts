import { sql, type InferResult, type SqlBool } from 'kysely';

import type { Database } from '@/database/Database';
import type { Money } from '@/domain/money';
import type { PartyKey } from '@/domain/party';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { getParty } from './getParty';
import { IS_REVERSED } from './reversePartyPayment';

/** A document has sale lines, delivery lines or neither. */
const LINE_COUNT = sql<number>`
  (select count(*) from saleLine where saleLine.documentId = document.id)
  + (select count(*) from deliveryLine where deliveryLine.documentId = document.id)`;

interface HistoryCursor {
  occurredAt: number;
  documentId: string;
  /** The running balance of the next page's first entry, so that no page sums earlier history. */
  balance: Money;
}

function selectTransactions(database: Database, partyId: string) {
  return database
    .selectFrom('partyTransaction')
    .innerJoin('document', 'document.id', 'partyTransaction.documentId')
    .select([
      'partyTransaction.documentId',
      'partyTransaction.occurredAt',
      'partyTransaction.amount',
      'partyTransaction.method',
      'document.type',
      'document.shiftId',
      'document.businessDate',
      'document.note',
      LINE_COUNT.as('lineCount'),
      IS_REVERSED.as('isReversed'),
    ])
    .where('partyId', '=', partyId)
    .orderBy('partyTransaction.occurredAt', 'desc')
    .orderBy('partyTransaction.documentId', 'desc');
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
  let transactions = selectTransactions(context.database, party.id).limit(PAGE_SIZE);
  if (cursor) {
    transactions = transactions.where(
      sql<SqlBool>`(partyTransaction.occurredAt, partyTransaction.documentId)
        < (${cursor.occurredAt}, ${cursor.documentId})`,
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
