import { sql, type InferResult } from 'kysely';

import type { Database } from '@/database/Database';
import type { Money } from '@/domain/money';
import type { SalePayment } from '@/domain/salePayments';

import type { ServiceContext } from '../ServiceContext';

export type SaleDocument = InferResult<ReturnType<typeof selectSaleDocuments>>[number];
export type ReversalStatus = 'voided' | 'refunded' | 'partlyRefunded';

/** Null on a sale with no refund or void, and on a refund or void. */
const REVERSAL_STATUS = sql<ReversalStatus | null>`(
  select case
    when max(reversalHeader.type = 'void') then 'voided'
    when -sum(quantity) >= (select sum(quantity) from saleLine where documentId = sale.documentId) then 'refunded'
    when count(*) > 0 then 'partlyRefunded'
  end
  from sale as reversal
    cross join document as reversalHeader on reversalHeader.id = reversal.documentId
    cross join saleLine on saleLine.documentId = reversal.documentId
  where reversal.originalSaleId = sale.documentId
)`;

/** Selects sales, refunds and voids. A refund or void has the receipt number of its sale. */
export function selectSaleDocuments(database: Database) {
  return database
    .selectFrom('sale')
    .innerJoin('document', 'document.id', 'sale.documentId')
    .leftJoin('sale as original', 'original.documentId', 'sale.originalSaleId')
    .leftJoin('customer', 'customer.id', 'sale.customerId')
    .select(['document.id', 'type', 'deviceId', 'shiftId', 'occurredAt', 'document.note'])
    .select([
      'sale.originalSaleId',
      'sale.customerId',
      'customer.name as customerName',
      'sale.roundingAmount',
      sql<Money>`sale.total + sale.roundingAmount`.as('paidTotal'),
      sql<string>`coalesce(sale.receiptNumber, original.receiptNumber)`.as('receiptNumber'),
      REVERSAL_STATUS.as('reversalStatus'),
    ])
    .$narrowType<{ type: 'sale' | 'refund' | 'void' }>();
}

export function getSaleDocument({ database }: ServiceContext, documentId: string): Promise<SaleDocument> {
  return selectSaleDocuments(database).where('sale.documentId', '=', documentId).executeTakeFirstOrThrow();
}

/** Like getSaleDocument, but throws for a refund or a void, which cannot be reversed. */
export async function getOriginalSale(context: ServiceContext, saleId: string): Promise<SaleDocument> {
  const sale = await getSaleDocument(context, saleId);
  if (sale.type !== 'sale') throw new Error(`Document is not a sale: saleId=${saleId}, type=${sale.type}`);
  return sale;
}

/** Returns the refunds and voids of a sale, oldest first. */
export function listReversals({ database }: ServiceContext, saleId: string): Promise<SaleDocument[]> {
  return selectSaleDocuments(database)
    .where('sale.originalSaleId', '=', saleId)
    .orderBy('occurredAt')
    .execute();
}

export function listSalePayments({ database }: ServiceContext, documentId: string): Promise<SalePayment[]> {
  return database
    .selectFrom('salePayment')
    .select(['method', 'amount', 'tendered'])
    .where('documentId', '=', documentId)
    .orderBy('lineNumber')
    .execute();
}
