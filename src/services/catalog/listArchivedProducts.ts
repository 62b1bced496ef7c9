import { containsSearchTerms } from '@/database/sqlFragments';

import type { Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { fetchProductPage, type ProductCursor } from './fetchProductPage';
import { selectProductSummaries, type ProductSummary } from './productSummary';

/** Returns a page of the archived products whose name or SKU matches query, in name order. */
export function listArchivedProducts(
  { database }: ServiceContext,
  { query, cursor }: { query: string; cursor?: ProductCursor | null },
): Promise<Page<ProductSummary, ProductCursor>> {
  const products = selectProductSummaries(database)
    .where('product.isArchived', '=', 1)
    .where(containsSearchTerms('product.searchText', query));
  return fetchProductPage(products, cursor);
}
