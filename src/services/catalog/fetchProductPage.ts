import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { createPage, PAGE_LIMIT } from '../paging';
import type { ProductSummary } from './productSummary';

export type ProductCursor = Pick<ProductSummary, 'searchText' | 'id'>;

export function buildCursorCondition({ searchText, id }: ProductCursor): RawBuilder<SqlBool> {
  return sql`(product.searchText, product.id) > (${searchText}, ${id})`;
}

/** Executes productQuery for the page that follows cursor in name order. */
export async function fetchProductPage<Schema, Table extends keyof Schema, Row extends ProductCursor>(
  productQuery: SelectQueryBuilder<Schema, Table, Row>,
  cursor: ProductCursor | null | undefined,
) {
  const remainingProducts = cursor ? productQuery.where(buildCursorCondition(cursor)) : productQuery;
  const rows = await remainingProducts
    .orderBy(sql`product.searchText, product.id`)
    .limit(PAGE_LIMIT)
    .execute();
  return createPage(rows, ({ searchText, id }): ProductCursor => ({ searchText, id }));
}
