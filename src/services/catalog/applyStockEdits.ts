import { subtractBatches } from '@/domain/subtractBatches';

import type { ProductUpdate } from './productUpdateSchema';
import { requireBatchesWithinQuantity } from './requireBatchesWithinQuantity';
import { appendExpiryEdit, type BatchEdit } from '../stock/appendExpiryEdit';
import { appendRevaluation } from '../stock/appendRevaluation';
import { appendStockCount, type CountLine, type CountReason } from '../stock/appendStockCount';
import type { ProductStock } from '../stock/StockMovementBuilder';
import type { TransactionContext } from '../writePath/runInTransaction';

/** product and state are those before update. */
interface ProductEdit extends ProductStock {
  update: ProductUpdate;
}

function canHoldStock({ product, update }: ProductEdit): boolean {
  return !product.isArchived && (update.tracksStock ?? product.tracksStock === 1);
}

function hasCostChanged({ product, update }: ProductEdit): boolean {
  return update.costPrice !== undefined && update.costPrice !== product.costPrice;
}

function buildCountLine(edit: ProductEdit): CountLine | null {
  const { productId, quantity, tracksStock, stockSnapshot } = edit.update;
  if (tracksStock === false && edit.state.quantity !== 0) return { productId, countedQuantity: 0 };

  const expectedQuantity = (stockSnapshot ?? edit.state).quantity;
  if (!canHoldStock(edit) || quantity === undefined || quantity === expectedQuantity) return null;
  return { productId, countedQuantity: quantity, expectedQuantity, countedAt: stockSnapshot?.readAt };
}

function buildBatchEdit(edit: ProductEdit): BatchEdit | null {
  const { productId, quantity, batches, stockSnapshot = edit.state } = edit.update;
  if (!canHoldStock(edit) || batches === undefined) return null;
  requireBatchesWithinQuantity(batches, quantity ?? stockSnapshot.quantity);
  // Adds only the difference from stockSnapshot, which keeps what was sold or received since.
  return { productId, batches: subtractBatches([...edit.state.batches, ...batches], stockSnapshot.batches) };
}

/** Records the documents that edits imply, after their patches. Returns the ids of recounted or redated products. */
export async function applyStockEdits(
  transaction: TransactionContext,
  edits: readonly ProductEdit[],
  reason: CountReason,
): Promise<string[]> {
  const lines = edits.flatMap((edit) => buildCountLine(edit) ?? []);
  const batchEdits = edits.flatMap((edit) => buildBatchEdit(edit) ?? []);

  await appendRevaluation(
    transaction,
    edits.filter(hasCostChanged).map((edit) => edit.product.id),
  );
  await appendStockCount(transaction, { lines, reason });
  const redatedIds = await appendExpiryEdit(transaction, batchEdits);
  return [...lines.map((line) => line.productId), ...redatedIds];
}
