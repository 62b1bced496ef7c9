import { sql, type SqlBool } from 'kysely';

import { fetchProductPage, type ProductCursor } from '../catalog/fetchProductPage';
import { selectProductSummaries, type ProductSummary } from '../catalog/productSummary';
import type { Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { selectCountLines } from './countedProducts';
import { findStockCountDraft } from './stockCountDraft';

export interface StockCountProgress {
  /** Null in a count of the whole shop. */
  categoryName: string | null;
  countedProductCount: number;
  uncountedProductCount: number;
}

function buildUncountedCondition(context: ServiceContext, categoryId: string | null) {
  const isInCategory = categoryId === null ? sql`true` : sql`product.categoryId = ${categoryId}`;
  const countedProductIds = selectCountLines(context).select('line.productId');
  return sql<SqlBool>`${isInCategory} and product.tracksStock and product.id not in ${countedProductIds}`;
}

/** Returns null when no count is in progress. */
export async function getStockCountProgress(context: ServiceContext): Promise<StockCountProgress | null> {
  const draft = await findStockCountDraft(context);
  if (!draft) return null;
  const rowCount = sql<number>`count(*)`.as('rowCount');
  const uncountedProducts = context.database
    .selectFrom('product')
    // `isArchived = 0` would select the name index and add one table lookup per product.
    .where(sql<SqlBool>`not product.isArchived`)
    .where(buildUncountedCondition(context, draft.categoryId));
  return context.database
    .selectNoFrom([
      sql<string | null>`(select name from category where id = ${draft.categoryId})`.as('categoryName'),
      selectCountLines(context).select(rowCount).as('countedProductCount'),
      uncountedProducts.select(rowCount).as('uncountedProductCount'),
    ])
    .$castTo<StockCountProgress>()
    .executeTakeFirstOrThrow();
}

/** Returns a page of the products that remain to be counted, in name order. */
export async function listUncountedProducts(
  context: ServiceContext,
  { cursor }: { cursor?: ProductCursor | null },
): Promise<Page<ProductSummary, ProductCursor>> {
  const draft = await findStockCountDraft(context);
  const products = selectProductSummaries(context.database)
    .where('product.isArchived', '=', 0)
    .where(buildUncountedCondition(context, draft?.categoryId ?? null));
  return fetchProductPage(products, cursor);
}
