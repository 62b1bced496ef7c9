import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { containsSearchTerms } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { selectProductSummaries, type ProductSummary } from './productSummary';

type ProductCursor = Pick<ProductSummary, 'searchText' | 'id'>;

interface ListProductsInput {
  /** Words of the name or SKU in any order, or a barcode. */
  query?: string;
  categoryId?: string | null;
  isFavorite?: boolean;
  cursor?: ProductCursor | null;
}

function matchesQuery(query: string): RawBuilder<SqlBool> {
  return sql`(${containsSearchTerms('product.searchText', query)}
    or product.id in (select productId from barcode where lookupKey = ${getBarcodeKey(query)} and isArchived = 0))`;
}

/** Returns a page of active products in name order. */
export async function listProducts(
  { database }: ServiceContext,
  { query, categoryId, isFavorite, cursor }: ListProductsInput,
): Promise<Page<ProductSummary, ProductCursor>> {
  let products = selectProductSummaries(database).where('product.isArchived', '=', 0);
  if (query) products = products.where(matchesQuery(query));
  if (categoryId) products = products.where('product.categoryId', '=', categoryId);
  if (isFavorite) products = products.where('product.isFavorite', '=', 1);
  if (cursor)
    products = products.where(
      sql<SqlBool>`(product.searchText, product.id) > (${cursor.searchText}, ${cursor.id})`,
    );
  const rows = await products.orderBy('product.searchText').orderBy('product.id').limit(PAGE_SIZE).execute();
  return createPage(rows, ({ searchText, id }) => ({ searchText, id }));
}
