import { getBarcodeKey } from '@/domain/barcode';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { selectProductSummaries, type ProductSummary } from './productSummary';

export interface BarcodeMatch {
  product: ProductSummary;
  packSize: number;
  packPrice: Money | null;
}

/** Prefers an active product to an archived one, then the lowest id among duplicates from a merge. */
export async function findProductByBarcode(
  { database }: ServiceContext,
  input: { code: string },
): Promise<BarcodeMatch | null> {
  const row = await selectProductSummaries(database)
    .innerJoin('barcode', 'barcode.productId', 'product.id')
    .select(['barcode.packSize', 'barcode.packPrice'])
    .where('barcode.lookupKey', '=', getBarcodeKey(input.code))
    .where('barcode.isArchived', '=', 0)
    .orderBy('product.isArchived')
    .orderBy('product.id')
    .executeTakeFirst();
  if (!row) return null;
  const { packSize, packPrice, ...product } = row;
  return { product, packSize, packPrice };
}
