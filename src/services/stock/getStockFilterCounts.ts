import { sql, type SqlBool } from 'kysely';

import { STOCK_FILTERS, type StockFilter } from '@/domain/stockStatus';

import { buildStockFilterConditions } from './buildStockFilterConditions';
import { getCurrentDate } from '../getCurrentDate';
import type { ServiceContext } from '../ServiceContext';

/** Counts the active products that match each filter, in one pass over the catalog or over one category. */
export function getStockFilterCounts(
  { database, clock }: ServiceContext,
  { categoryId }: { categoryId?: string | null },
): Promise<Record<StockFilter, number>> {
  const conditions = buildStockFilterConditions(getCurrentDate(clock));
  let counts = database
    .selectFrom('product')
    .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
    .select(
      STOCK_FILTERS.map((filter) => sql<number>`count(*) filter (where ${conditions[filter]})`.as(filter)),
    )
    // The unary plus disables productBySearchText, so that both tables are read in primary key order.
    .where(sql<SqlBool>`+product.isArchived = 0`);
  if (categoryId) counts = counts.where('product.categoryId', '=', categoryId);
  return counts.executeTakeFirstOrThrow();
}
