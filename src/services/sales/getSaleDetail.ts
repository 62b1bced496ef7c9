import { omit } from 'es-toolkit/object';
import { sql } from 'kysely';

import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { listRemainingLines } from './remainingLines';
import { getSaleDocument, listReversals, listSalePayments } from './saleDocuments';
import { findVoidErrorCode } from './voidSale';

export type SaleDetail = Awaited<ReturnType<typeof getSaleDetail>>;
export type SaleDetailLine = SaleDetail['lines'][number];

function listLines({ database }: ServiceContext, documentId: string) {
  return database
    .selectFrom('saleLine')
    .select(['lineNumber', 'productId', 'name', 'unit', 'quantity', 'packSize', 'unitPrice'])
    .select(['discountAmount', 'lineTotal', 'vatRateBasisPoints', 'vatAmount'])
    .where('documentId', '=', documentId)
    .orderBy('lineNumber')
    .execute();
}

/** Returns the customer's balance just after documentId, or null if the document did not change it. */
async function findBalanceAfter({ database }: ServiceContext, documentId: string): Promise<Money | null> {
  const { rows } = await sql<{ balance: Money }>`
    select balance - (
      select coalesce(sum(amount), 0) from partyHistory
      where partyId = entry.partyId and (occurredAt, documentId) > (document.occurredAt, document.id)
    ) as balance
    from partyTransaction as entry join partyBalance using (partyId, partyType)
      join document on document.id = entry.documentId
    where entry.documentId = ${documentId}`.execute(database);
  return rows[0]?.balance ?? null;
}

/** Returns a sale, refund or void. It has no cost, so every role may read it. */
export async function getSaleDetail(context: ServiceContext, { saleId }: { saleId: string }) {
  const sale = await getSaleDocument(context, saleId);
  const remainingLines = await listRemainingLines(context, saleId);
  return {
    ...sale,
    lines: await listLines(context, saleId),
    /** What earlier refunds have left of each line. */
    refundableLines: remainingLines
      .filter((line) => line.quantity > 0)
      .map((line) => omit(line, ['costAmount'])),
    payments: await listSalePayments(context, saleId),
    reversals: await listReversals(context, saleId),
    customerBalance: await findBalanceAfter(context, saleId),
    canVoid: sale.type === 'sale' && (await findVoidErrorCode(context, sale)) === null,
  };
}
