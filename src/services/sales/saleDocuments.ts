import { sql } from 'kysely';

import type { Money } from '@/domain/money';
import type { SalePayment } from '@/domain/salePayments';

import type { ServiceContext } from '../ServiceContext';

export type SaleDocumentType = 'sale' | 'refund' | 'void';
export type SaleDocument = Awaited<ReturnType<typeof getSaleDocument>>;

function selectSaleDocuments({ database }: ServiceContext) {
  return database
    .selectFrom('sale')
    .innerJoin('document', 'document.id', 'sale.documentId')
    .select(['id', 'type', 'deviceId', 'shiftId', 'occurredAt', 'note'])
    .select(['receiptNumber', 'originalSaleId', 'customerId', 'total', 'vatTotal', 'roundingAmount'])
    .select(sql<Money>`total + roundingAmount`.as('paidTotal'))
    .$narrowType<{ type: SaleDocumentType }>();
}

/** Returns the sale, refund or void with documentId. */
export function getSaleDocument(context: ServiceContext, documentId: string) {
  return selectSaleDocuments(context).where('id', '=', documentId).executeTakeFirstOrThrow();
}

/** Like getSaleDocument, but throws for a refund or a void, which cannot be reversed. */
export async function getOriginalSale(context: ServiceContext, saleId: string): Promise<SaleDocument> {
  const sale = await getSaleDocument(context, saleId);
  if (sale.type !== 'sale') throw new Error(`Document is not a sale: saleId=${saleId}, type=${sale.type}`);
  return sale;
}

/** Returns the refunds and voids of a sale, oldest first. */
export function listReversals(context: ServiceContext, saleId: string): Promise<SaleDocument[]> {
  return selectSaleDocuments(context).where('originalSaleId', '=', saleId).orderBy('occurredAt').execute();
}

export function listSalePayments({ database }: ServiceContext, documentId: string): Promise<SalePayment[]> {
  return database
    .selectFrom('salePayment')
    .select(['method', 'amount', 'tendered'])
    .where('documentId', '=', documentId)
    .orderBy('lineNumber')
    .execute();
}
