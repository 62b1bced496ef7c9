import type { ServiceContext } from '../ServiceContext';
import { loadCountedProducts } from './countedProducts';
import { clearStockCountDraft } from './stockCountDraft';
import { recordStockCount } from '../stock/recordStockCount';
import { runInTransaction } from '../writePath/runInTransaction';

/** Corrects the counted products and ends the count. Uncounted products keep their stock. */
export function postStockCountDraft(context: ServiceContext): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await recordStockCount(transaction, { lines: await loadCountedProducts(transaction) });
    await clearStockCountDraft(transaction);
  });
}
