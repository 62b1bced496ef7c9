import { sql } from 'kysely';

import { limitBatches } from '@/domain/expiryBatches';

import type { ServiceContext } from '../ServiceContext';
import { selectProductSummaries } from './productSummary';
import { getRole } from '../session/role';

export type ProductDetail = Awaited<ReturnType<typeof getProductDetail>>;

/** `costs` is null for the staff role. */
export async function getProductDetail(context: ServiceContext, { productId }: { productId: string }) {
  const { database } = context;
  const { costPrice, stockValue, ...product } = await selectProductSummaries(database)
    .leftJoin('supplier', 'supplier.id', 'product.supplierId')
    .select([
      'product.sku',
      'product.categoryId',
      'category.name as categoryName',
      'product.supplierId',
      'supplier.name as supplierName',
      'product.icon as ownIcon',
      'product.isFavorite',
      'product.costPrice',
      'stockLevel.value as stockValue',
    ])
    .where('product.id', '=', productId)
    .executeTakeFirstOrThrow();
  const barcodes = await database
    .selectFrom('barcode')
    .select(['code', 'packSize', 'packPrice'])
    .where('productId', '=', productId)
    .where('isArchived', '=', 0)
    .orderBy('packSize')
    .orderBy('id')
    .execute();
  const batches = await database
    .selectFrom('expiryBatch')
    .select(['expiryDate', 'quantity'])
    .where('productId', '=', productId)
    .where('quantity', '>', sql.lit(0))
    .execute();
  return {
    ...product,
    barcodes,
    batches: limitBatches(batches, product.quantity),
    costs: (await getRole(context)) === 'owner' ? { costPrice, stockValue: stockValue ?? 0 } : null,
  };
}
