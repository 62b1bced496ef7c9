import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { createPage, PAGE_SIZE } from '../paging';
import type { ProductSummary } from './productSummary';

export type ProductCursor = Pick<ProductSummary, 'searchText' | 'id'>;

/** Executes productQuery for the page that follows cursor in name order. */
export async function fetchProductPage<Schema, Table extends keyof Schema, Row extends ProductCursor>(
  productQuery: SelectQueryBuilder<Schema, Table, Row>,
  cursor: ProductCursor | null | undefined,
) {
  const rows = await productQuery
    .where(
      sql<SqlBool>`(product.searchText, product.id) > (${cursor?.searchText ?? ''}, ${cursor?.id ?? ''})`,
    )
    .orderBy(sql`product.searchText, product.id`)
    .limit(PAGE_SIZE)
    .execute();
  return createPage(rows, ({ searchText, id }): ProductCursor => ({ searchText, id }));
}
