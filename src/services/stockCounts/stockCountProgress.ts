import { sql, type SqlBool } from 'kysely';

import { selectProductSummaries, type ProductSummary } from '../catalog/productSummary';
import { createPage, PAGE_SIZE, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { selectCountLines } from './countedProducts';
import { findStockCountDraft } from './stockCountDraft';

type ProductCursor = Pick<ProductSummary, 'searchText' | 'id'>;

export interface StockCountProgress {
  /** Null in a count of the whole shop. */
  categoryName: string | null;
  countedProductCount: number;
  uncountedProductCount: number;
}

function selectUncountedProducts(context: ServiceContext, categoryId: string | null) {
  const products = selectProductSummaries(context.database)
    .where('product.isArchived', '=', 0)
    .where('product.tracksStock', '=', 1)
    .where('product.id', 'not in', selectCountLines(context).select('line.productId'));
  return categoryId ? products.where('product.categoryId', '=', categoryId) : products;
}

/** Returns null when no count is in progress. */
export async function getStockCountProgress(context: ServiceContext): Promise<StockCountProgress | null> {
  const draft = await findStockCountDraft(context);
  if (!draft) return null;
  const rowCount = sql<number>`count(*)`.as('rowCount');
  return context.database
    .selectNoFrom([
      sql<string | null>`(select name from category where id = ${draft.categoryId})`.as('categoryName'),
      selectCountLines(context).select(rowCount).as('countedProductCount'),
      selectUncountedProducts(context, draft.categoryId)
        .clearSelect()
        .select(rowCount)
        .as('uncountedProductCount'),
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
  let products = selectUncountedProducts(context, draft?.categoryId ?? null);
  if (cursor) {
    products = products.where(
      sql<SqlBool>`(product.searchText, product.id) > (${cursor.searchText}, ${cursor.id})`,
    );
  }
  const rows = await products.orderBy('product.searchText').orderBy('product.id').limit(PAGE_SIZE).execute();
  return createPage(rows, ({ searchText, id }) => ({ searchText, id }));
}
