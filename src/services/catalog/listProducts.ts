import { sql, type SqlBool } from 'kysely';

import type { StockFilter } from '@/domain/stockStatus';

import { getCurrentDate } from '../getCurrentDate';
import { createPage, PAGE_SIZE, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { buildSearchCondition } from './buildSearchCondition';
import { selectProductSummaries, type ProductSummary } from './productSummary';
import { buildStockFilterConditions, IS_ACTIVE_BY_PRIMARY_KEY } from '../stock/buildStockFilterConditions';

type ProductCursor = Pick<ProductSummary, 'searchText' | 'id'>;

interface ListProductsInput {
  /** Words of the name or SKU in any order, or a whole or partial barcode. */
  query?: string;
  categoryId?: string | null;
  isFavorite?: boolean;
  filter?: StockFilter;
  cursor?: ProductCursor | null;
}

/** Returns a page of active products in name order. */
export async function listProducts(
  { database, clock }: ServiceContext,
  { query, categoryId, isFavorite, filter = 'all', cursor }: ListProductsInput,
): Promise<Page<ProductSummary, ProductCursor>> {
  // Selecting only ids lets a search read a covering index. SQLite drops the join unless filter uses it.
  let productIds = database
    .selectFrom('product')
    .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
    .select('product.id');
  productIds =
    filter === 'all'
      ? productIds.where(sql<SqlBool>`product.isArchived = 0`)
      : productIds
          .where(IS_ACTIVE_BY_PRIMARY_KEY)
          .where(buildStockFilterConditions(getCurrentDate(clock))[filter]);
  if (query) productIds = productIds.where(await buildSearchCondition(database, query));
  if (categoryId) productIds = productIds.where('product.categoryId', '=', categoryId);
  if (isFavorite) productIds = productIds.where('product.isFavorite', '=', 1);
  if (cursor) {
    productIds = productIds.where(
      sql<SqlBool>`(product.searchText, product.id) > (${cursor.searchText}, ${cursor.id})`,
    );
  }

  const rows = await selectProductSummaries(database)
    .where(
      'product.id',
      'in',
      productIds.orderBy('product.searchText').orderBy('product.id').limit(PAGE_SIZE),
    )
    .orderBy('product.searchText')
    .orderBy('product.id')
    .execute();
  return createPage(rows, ({ searchText, id }) => ({ searchText, id }));
}
