import { sql } from 'kysely';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';

import { DOCUMENT_HEADER_COLUMNS, type DocumentHeader } from './documentHeader';
import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';

/** Returns a document of any type with its ledger entries and its stock movements per product. */
export async function getDocumentDetail(context: ServiceContext, { documentId }: { documentId: string }) {
  const { database } = context;
  const { rows } = await sql<DocumentHeader & { businessDate: CalendarDate }>`
    select ${DOCUMENT_HEADER_COLUMNS}, businessDate from document where id = ${documentId}`.execute(database);
  const [header] = rows;
  if (!header) throw new Error(`Document not found: documentId=${documentId}`);
  const range = { startDate: header.businessDate, endDate: header.businessDate };
  await requireReportAccess(context, 'ledger', range);

  const entries = await database
    .selectFrom('ledgerEntry')
    .select(['account', 'debit', 'credit'])
    .where('documentId', '=', documentId)
    .orderBy('debit', 'desc')
    .execute();
  const movements = await database
    .selectFrom('stockMovement')
    .innerJoin('product', 'product.id', 'stockMovement.productId')
    .select([
      'productId',
      'product.name as productName',
      'unit',
      sql<Quantity>`sum(quantityDelta)`.as('quantity'),
      sql<Money>`sum(valueDelta)`.as('stockValue'),
    ])
    .where('documentId', '=', documentId)
    .groupBy('product.id')
    .orderBy('product.searchText')
    .execute();
  return { header, range, entries, movements };
}
