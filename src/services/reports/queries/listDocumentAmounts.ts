import { sql, type RawBuilder } from 'kysely';

import { bindList } from '@/database/sqlFragments';
import type { DateRange } from '@/domain/calendarDate';
import type { DocumentType } from '@/domain/documentType';
import type { Money } from '@/domain/money';

import { DOCUMENT_HEADER_COLUMNS, type DocumentHeader } from './documentHeader';
import type { ServiceContext } from '../../ServiceContext';

type DocumentAmount = DocumentHeader & { amount: Money };

/** amount selects no row for a document that is not in the list, such as a delivery paid from the bank. */
const DOCUMENT_LISTS = {
  cashMovements: {
    types: [
      'cashIn',
      'cashOut',
      'delivery',
      'supplierPayment',
      'supplierPaymentReversal',
      'drawerAdjustment',
    ],
    amount: sql`select debit - credit from ledgerEntry where documentId = document.id and account = 'cash'`,
  },
  debtsGiven: {
    types: ['sale', 'refund', 'void'],
    amount: sql`select amount from partyTransaction where documentId = document.id`,
  },
  debtsCollected: {
    types: ['customerPayment', 'customerPaymentReversal'],
    amount: sql`select -amount from partyTransaction where documentId = document.id`,
  },
  refunds: { types: ['refund'], amount: sql`select -total from sale where documentId = document.id` },
  voids: { types: ['void'], amount: sql`select -total from sale where documentId = document.id` },
} satisfies Record<string, { types: DocumentType[]; amount: RawBuilder<unknown> }>;

type DocumentListName = keyof typeof DOCUMENT_LISTS;
export const DOCUMENT_LIST_NAMES = Object.keys(DOCUMENT_LISTS) as DocumentListName[];

export type DocumentScope = DateRange | { shiftId: string };

/** Returns the documents of one list, earliest first. The caller checks access. */
export async function listDocumentAmounts(
  { database }: ServiceContext,
  scope: DocumentScope,
  listName: DocumentListName,
): Promise<DocumentAmount[]> {
  const { types, amount } = DOCUMENT_LISTS[listName];
  const isInScope =
    'shiftId' in scope
      ? sql`shiftId = ${scope.shiftId}
          and businessDate in (select businessDate from shiftDay where shiftId = ${scope.shiftId})`
      : sql`businessDate between ${scope.startDate} and ${scope.endDate}`;
  const { rows } = await sql<DocumentAmount>`
    select ${DOCUMENT_HEADER_COLUMNS}, (${amount}) as amount
    from document
    where ${isInScope} and type in ${bindList(types)} and amount is not null
    order by occurredAt, id`.execute(database);
  return rows;
}
