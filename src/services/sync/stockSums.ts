import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { bindList } from '@/database/sqlFragments';
import type { ExpiryBatch } from '@/domain/expiryBatches';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';

/** Plain sums of movements. Unlike in a StockState, a batch can be negative. */
export interface StockSums {
  quantity: Quantity;
  value: Money;
  batches: ExpiryBatch[];
}

export function subtractStockSums(minuend: StockSums, subtrahend: StockSums): StockSums {
  const negatedBatches = subtrahend.batches.map((batch) => ({ ...batch, quantity: -batch.quantity }));
  const batchesByDate = groupBy([...minuend.batches, ...negatedBatches], (batch) => batch.expiryDate);
  return {
    quantity: minuend.quantity - subtrahend.quantity,
    value: minuend.value - subtrahend.value,
    batches: Object.entries(batchesByDate)
      .map(([expiryDate, batches]) => ({ expiryDate, quantity: sumBy(batches, (batch) => batch.quantity) }))
      .filter((batch) => batch.quantity !== 0),
  };
}

export async function listStockSums({ database }: ServiceContext, productIds: readonly string[]) {
  const levels = await database
    .selectFrom('stockLevel')
    .innerJoin('product', 'product.id', 'stockLevel.productId')
    .select(['productId', 'quantity', 'value', 'isArchived', 'tracksStock'])
    .where('productId', 'in', bindList(productIds))
    .execute();
  const batches = await database
    .selectFrom('expiryBatch')
    .selectAll()
    .where('productId', 'in', bindList(productIds))
    .where('quantity', '<>', 0)
    .execute();
  const batchesByProductId = groupBy(batches, (batch) => batch.productId);
  return levels.map((level) => ({ ...level, batches: batchesByProductId[level.productId] ?? [] }));
}
