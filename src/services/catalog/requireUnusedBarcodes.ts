import { bindList } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';
import { DomainError } from '@/domain/errors/DomainError';

import type { ServiceContext } from '../ServiceContext';

interface BarcodeOwner {
  id: string;
  name: string;
  barcodes: readonly { code: string }[];
}

function createBarcodeError(productName: string): DomainError {
  return new DomainError('barcodeInUse', { field: 'barcodes', productName });
}

/** Checked here instead of by a UNIQUE index, because a merge must accept duplicates. */
export async function requireUnusedBarcodes(
  { database }: ServiceContext,
  products: readonly BarcodeOwner[],
): Promise<void> {
  const productNamesByKey = new Map<string, string>();
  for (const product of products) {
    for (const { code } of product.barcodes) {
      const lookupKey = getBarcodeKey(code);
      const previousName = productNamesByKey.get(lookupKey);
      if (previousName !== undefined) throw createBarcodeError(previousName);
      productNamesByKey.set(lookupKey, product.name);
    }
  }

  const conflictingProduct = await database
    .selectFrom('barcode')
    .crossJoin('product')
    .select('product.name')
    .whereRef('product.id', '=', 'barcode.productId')
    .where('barcode.lookupKey', 'in', bindList([...productNamesByKey.keys()]))
    .where('barcode.isArchived', '=', 0)
    .where('product.isArchived', '=', 0)
    .where('product.id', 'not in', bindList(products.map((product) => product.id)))
    .limit(1)
    .executeTakeFirst();
  if (conflictingProduct) throw createBarcodeError(conflictingProduct.name);
}
