import { sql, type SqlBool } from 'kysely';

import type { Quantity } from '@/domain/quantity';
import type { StockMovementReason } from '@/domain/stockMovement';

import { getProductSummary } from '../catalog/productSummary';
import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';

/** The sum of one document's movements for one product. */
export interface StockHistoryEntry {
  documentId: string;
  occurredAt: number;
  reason: StockMovementReason;
  note: string;
  quantityDelta: Quantity;
  /** The quantity after this entry. */
  runningQuantity: Quantity;
}

type StockHistoryCursor = Pick<StockHistoryEntry, 'documentId' | 'occurredAt' | 'runningQuantity'>;

/** Returns a page of a product's history, newest first. The running quantity counts back from the current one. */
export async function listStockHistory(
  context: ServiceContext,
  { productId, cursor }: { productId: string; cursor?: StockHistoryCursor | null },
): Promise<Page<StockHistoryEntry, StockHistoryCursor>> {
  let movements = context.database
    .selectFrom('stockMovement')
    .select(({ fn }) => [
      'documentId',
      'occurredAt',
      'reason',
      fn.sum<Quantity>('quantityDelta').as('quantityDelta'),
      // A sale has no note, so most rows need no second lookup.
      sql<string>`iif(reason = 'sale', '', (select note from document where id = documentId))`.as('note'),
    ])
    .where('productId', '=', productId)
    .groupBy(['occurredAt', 'documentId'])
    .orderBy('occurredAt', 'desc')
    .orderBy('documentId', 'desc')
    .limit(PAGE_LIMIT);
  if (cursor) {
    movements = movements.where(
      sql<SqlBool>`(occurredAt, documentId) < (${cursor.occurredAt}, ${cursor.documentId})`,
    );
  }

  let runningQuantity = cursor?.runningQuantity ?? (await getProductSummary(context, { productId })).quantity;
  const entries: StockHistoryEntry[] = [];
  for (const movement of await movements.execute()) {
    entries.push({ ...movement, runningQuantity });
    runningQuantity -= movement.quantityDelta;
  }
  return createPage(entries, ({ documentId, occurredAt }) => ({ documentId, occurredAt, runningQuantity }));
}
