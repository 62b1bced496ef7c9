import type { InferResult } from 'kysely';

import type { Database } from '@/database/Database';
import { bindList } from '@/database/sqlFragments';
import { parseInput } from '@/domain/parseInput';
import { applyPriceRule, type PriceRule } from '@/domain/priceChange';

import { fetchProductPage, type ProductCursor } from '../catalog/fetchProductPage';
import { selectProductSummaries } from '../catalog/productSummary';
import type { Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import type { PriceEdit } from './lastPriceChange';
import { priceChangeInputSchema, type PriceScope } from './priceChangeInputSchema';
import { requireOwnerRole } from '../session/role';

export interface PriceChangeInput {
  scope: PriceScope;
  rule: PriceRule;
}

function selectScopedProducts(database: Database, { categoryId, supplierId, productIds }: PriceScope) {
  let products = selectProductSummaries(database)
    .select('product.costPrice')
    .where('product.isArchived', '=', 0)
    .where('product.isOpenPrice', '=', 0);
  if (categoryId) products = products.where('product.categoryId', '=', categoryId);
  if (supplierId) products = products.where('product.supplierId', '=', supplierId);
  if (productIds) products = products.where('product.id', 'in', bindList(productIds));
  return products;
}

export type ScopedProduct = InferResult<ReturnType<typeof selectScopedProducts>>[number];

/** Returns a page of the fixed-price products in scope, in name order. */
export async function listScopedProducts(
  context: ServiceContext,
  { scope, cursor }: { scope: PriceScope; cursor?: ProductCursor | null },
): Promise<Page<ScopedProduct, ProductCursor>> {
  await requireOwnerRole(context);
  const products = selectScopedProducts(context.database, scope);
  return fetchProductPage(products, cursor);
}

/** Returns an edit for each product whose price input.rule changes. */
export async function planPriceEdits(context: ServiceContext, input: PriceChangeInput): Promise<PriceEdit[]> {
  const { scope, rule } = parseInput(priceChangeInputSchema, input);
  await requireOwnerRole(context);
  const products = await selectScopedProducts(context.database, scope)
    .clearSelect()
    .select(['product.id', 'salePrice', 'costPrice', 'vatRateBasisPoints'])
    .execute();
  return products
    .map((product) => ({
      id: product.id,
      oldPrice: product.salePrice,
      newPrice: applyPriceRule(product, rule),
    }))
    .filter((edit) => edit.newPrice !== edit.oldPrice);
}

/** rule is null until the user has typed a value. */
export async function countPriceEdits(
  context: ServiceContext,
  { scope, rule }: { scope: PriceScope; rule: PriceRule | null },
): Promise<number> {
  return rule === null ? 0 : (await planPriceEdits(context, { scope, rule })).length;
}
