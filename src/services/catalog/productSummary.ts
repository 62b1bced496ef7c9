import { sql, type InferResult } from 'kysely';

import type { Database } from '@/database/Database';
import type { CatalogIconName } from '@/domain/appearance';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';

/** Selects what a list row, a tile or a cart line shows. It has no cost, so every role may read it. */
export function selectProductSummaries(database: Database) {
  return database
    .selectFrom('product')
    .leftJoin('category', 'category.id', 'product.categoryId')
    .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
    .select([
      'product.id',
      'product.name',
      'product.searchText',
      'product.salePrice',
      'product.vatRateBasisPoints',
      'product.unit',
      'product.lowStockThreshold',
      'product.isOpenPrice',
      'product.tracksStock',
      'product.isArchived',
      'category.tint',
      sql<CatalogIconName | null>`coalesce(product.icon, category.icon)`.as('icon'),
      sql<Quantity>`coalesce(stockLevel.quantity, 0)`.as('quantity'),
      sql<CalendarDate | null>`(
        select min(expiryDate) from expiryBatch
        where productId = product.id and quantity > 0 and stockLevel.quantity > 0
      )`.as('nearestExpiryDate'),
    ]);
}

export type ProductSummary = InferResult<ReturnType<typeof selectProductSummaries>>[number];

export function getProductSummary(
  { database }: ServiceContext,
  input: { productId: string },
): Promise<ProductSummary> {
  return selectProductSummaries(database).where('product.id', '=', input.productId).executeTakeFirstOrThrow();
}
