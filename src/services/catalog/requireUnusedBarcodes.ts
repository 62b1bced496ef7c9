import { bindList } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';
import { DomainError } from '@/domain/errors/DomainError';

import type { ServiceContext } from '../ServiceContext';

interface BarcodeOwner {
  id: string;
  name: string;
  barcodes: readonly { code: string }[];
}

/** Checked here instead of by a UNIQUE index, because a merge must accept duplicates. */
export async function requireUnusedBarcodes(
  { database }: ServiceContext,
  products: readonly BarcodeOwner[],
): Promise<void> {
  const barcodes = products.flatMap((product) =>
    product.barcodes.map(({ code }) => ({ code, lookupKey: getBarcodeKey(code), name: product.name })),
  );
  const storedBarcodes = await database
    .selectFrom('barcode')
    .crossJoin('product')
    .select(['barcode.lookupKey', 'product.name'])
    .whereRef('product.id', '=', 'barcode.productId')
    .where('barcode.lookupKey', 'in', bindList(barcodes.map((barcode) => barcode.lookupKey)))
    .where('barcode.isArchived', '=', 0)
    .where('product.isArchived', '=', 0)
    .where('product.id', 'not in', bindList(products.map((product) => product.id)))
    .execute();

  const productNamesByKey = new Map(storedBarcodes.map(({ lookupKey, name }) => [lookupKey, name]));
  for (const { code, lookupKey, name } of barcodes) {
    const productName = productNamesByKey.get(lookupKey);
    if (productName !== undefined) {
      throw new DomainError('barcodeInUse', { field: 'barcodes', barcode: code, productName });
    }
    productNamesByKey.set(lookupKey, name);
  }
}
