import { chunk } from 'es-toolkit/array';

import { reportProgress, type LongTaskOptions } from '../longTask';
import type { PriceEdits } from './lastPriceChange';
import type { TransactionContext } from '../writePath/runInTransaction';
import { updateEntities } from '../writePath/writeEntities';

const PRODUCTS_PER_CHUNK = 500;

/** Sets each product and pack to its newPrice. */
export async function writePriceEdits(
  transaction: TransactionContext,
  { productEdits, packEdits }: PriceEdits,
  options: LongTaskOptions,
): Promise<void> {
  const productUpdates = productEdits.map(({ id, newPrice }) => ({ id, patch: { salePrice: newPrice } }));
  const updateChunks = chunk(productUpdates, PRODUCTS_PER_CHUNK);
  for (const [index, updates] of updateChunks.entries()) {
    await reportProgress(options, index / updateChunks.length);
    await updateEntities(transaction, 'product', updates);
  }
  const packUpdates = packEdits.map(({ id, newPrice }) => ({ id, patch: { packPrice: newPrice } }));
  await updateEntities(transaction, 'barcode', packUpdates);
}
