import { sql } from 'kysely';

import type { StockFilter } from '@/domain/stockStatus';

import { buildStockFilterConditions, IS_ACTIVE_BY_PRIMARY_KEY } from './buildStockFilterConditions';
import { getCurrentDate } from '../getCurrentDate';
import type { ServiceContext } from '../ServiceContext';

/** Counts the active products that match each filter, in the whole catalog or in one category. */
export function getStockFilterCounts(
  { database, clock }: ServiceContext,
  { categoryId }: { categoryId?: string | null },
): Promise<Record<StockFilter, number>> {
  const { low, out, expiring, expired } = buildStockFilterConditions(getCurrentDate(clock));
  let count = database
    .selectFrom('product')
    .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
    .select(({ fn }) => fn.countAll<number>().as('all'))
    .where(IS_ACTIVE_BY_PRIMARY_KEY);
  if (categoryId) count = count.where('product.categoryId', '=', categoryId);

  // low and out share one pass over the catalog. The expiry subqueries read only the matching batches.
  return count
    .select([
      sql<number>`count(*) filter (where ${low})`.as('low'),
      sql<number>`count(*) filter (where ${out})`.as('out'),
      sql<number>`${count.where(expiring)}`.as('expiring'),
      sql<number>`${count.where(expired)}`.as('expired'),
    ])
    .executeTakeFirstOrThrow();
}
