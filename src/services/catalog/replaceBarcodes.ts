import { groupBy } from 'es-toolkit/array';

import type { Tables } from '@/database/Database';
import type { MasterRows } from '@/database/schema/masterTables';
import { bindList } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';

import type { ProductFields } from './productInputSchema';
import { requireUnusedBarcodes } from './requireUnusedBarcodes';
import type { TransactionContext } from '../writePath/runInTransaction';
import { createEntities, updateEntities, type EntityPatch } from '../writePath/writeEntities';

interface ProductBarcodes extends Pick<ProductFields, 'name' | 'barcodes'> {
  id: string;
}

/** Matches by lookup key, so that another form of a stored number is not a change. */
function diffBarcodes(product: ProductBarcodes, storedBarcodes: Tables['barcode'][]) {
  const barcodes = product.barcodes.map((barcode) => ({
    ...barcode,
    lookupKey: getBarcodeKey(barcode.code),
  }));
  const updates: { id: string; patch: EntityPatch<'barcode'> }[] = [];
  const additions = new Set(barcodes);
  for (const { id, lookupKey, packSize, packPrice } of storedBarcodes) {
    const barcode = barcodes.find((candidate) => candidate.lookupKey === lookupKey);
    if (!barcode) {
      updates.push({ id, patch: { isArchived: 1 } });
      continue;
    }
    additions.delete(barcode);
    if (barcode.packSize !== packSize || barcode.packPrice !== packPrice) {
      updates.push({ id, patch: { packSize: barcode.packSize, packPrice: barcode.packPrice } });
    }
  }
  return { product, updates, additions: [...additions] };
}

/** Makes barcodes the complete list of each product. Returns the ids of changed products. */
export async function replaceBarcodes(
  transaction: TransactionContext,
  products: readonly ProductBarcodes[],
): Promise<string[]> {
  const storedBarcodes = await transaction.database
    .selectFrom('barcode')
    .selectAll()
    .where('productId', 'in', bindList(products.map((product) => product.id)))
    .where('isArchived', '=', 0)
    .execute();
  const barcodesByProductId = groupBy(storedBarcodes, (barcode) => barcode.productId);
  const diffs = products
    .map((product) => diffBarcodes(product, barcodesByProductId[product.id] ?? []))
    .filter(({ updates, additions }) => updates.length > 0 || additions.length > 0);
  if (diffs.length === 0) return [];

  await requireUnusedBarcodes(
    transaction,
    diffs.map((diff) => diff.product),
  );
  const addedRows = diffs.flatMap(({ product, additions }) =>
    additions.map((barcode): MasterRows['barcode'] => ({
      ...barcode,
      id: transaction.generateId(),
      productId: product.id,
      isArchived: 0,
    })),
  );
  await updateEntities(
    transaction,
    'barcode',
    diffs.flatMap((diff) => diff.updates),
  );
  await createEntities(transaction, 'barcode', addedRows);
  return diffs.map((diff) => diff.product.id);
}
