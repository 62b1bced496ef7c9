import { sql, type SqlBool } from 'kysely';

import type { StockFilter } from '@/domain/stockStatus';

import { getCurrentDate } from '../getCurrentDate';
import { PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { fetchProductPage, buildCursorCondition, type ProductCursor } from './fetchProductPage';
import { planProductSearch } from './planProductSearch';
import { selectProductSummaries, type ProductSummary } from './productSummary';
import { buildStockFilterConditions, IS_ACTIVE_BY_PRIMARY_KEY } from '../stock/buildStockFilterConditions';

interface ListProductsInput {
  /** Words of the name or SKU in any order, or a whole or partial barcode. */
  query?: string;
  categoryId?: string | null;
  isFavorite?: boolean;
  filter?: StockFilter;
  cursor?: ProductCursor | null;
}

/** SQLite drops this join unless a stock filter uses it. */
const JOIN_STOCK_LEVEL = sql`left join stockLevel on stockLevel.productId = product.id`;

function buildListCondition(
  { clock }: ServiceContext,
  { categoryId, isFavorite, filter = 'all', cursor }: ListProductsInput,
) {
  const conditions =
    filter === 'all'
      ? [sql`product.isArchived = 0`]
      : [IS_ACTIVE_BY_PRIMARY_KEY, buildStockFilterConditions(getCurrentDate(clock))[filter]];
  if (categoryId) conditions.push(sql`product.categoryId = ${categoryId}`);
  if (isFavorite) conditions.push(sql`product.isFavorite = 1`);
  if (cursor) conditions.push(buildCursorCondition(cursor));
  return sql.join(conditions, sql` and `);
}

/** Returns a page of active products in name order. */
export async function listProducts(
  context: ServiceContext,
  input: ListProductsInput,
): Promise<Page<ProductSummary, ProductCursor>> {
  const listCondition = buildListCondition(context, input);
  const search = await planProductSearch(context.database, input.query ?? '');
  // The first branch reads only a covering index. An `or` in place of the union would double its time.
  const candidateCondition = sql<SqlBool>`product.id in (
    select id from (
      select product.id from product ${JOIN_STOCK_LEVEL}
      where ${listCondition} and ${search.condition}
      order by product.searchText, product.id limit ${PAGE_LIMIT}
    )
    union all
    select product.id from json_each(${JSON.stringify(search.productIds)}) as barcodeMatch
    cross join product on product.id = barcodeMatch.value ${JOIN_STOCK_LEVEL}
    where ${listCondition}
  )`;
  return fetchProductPage(selectProductSummaries(context.database).where(candidateCondition), input.cursor);
}
