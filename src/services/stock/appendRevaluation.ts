import { buildAdjustmentPosting } from './buildAdjustmentPosting';
import { StockMovementBuilder } from './StockMovementBuilder';
import { appendDocument } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

/** Sets the stock value of each product to its quantity × its stored costPrice. */
export async function appendRevaluation(
  transaction: TransactionContext,
  productIds: readonly string[],
): Promise<void> {
  const stock = await StockMovementBuilder.load(transaction, productIds);
  const posting = productIds.flatMap((productId) => {
    const unitCost = stock.getProductStock(productId).product.costPrice;
    const result = stock.applyChange({
      productId,
      reason: 'revaluation',
      change: { type: 'revaluation', unitCost },
    });
    return buildAdjustmentPosting('inventoryVariance', result);
  });
  if (stock.movements.length === 0) return;
  await appendDocument(transaction, {
    type: 'stockRevaluation',
    rows: { stockMovement: stock.movements },
    posting,
  });
}
