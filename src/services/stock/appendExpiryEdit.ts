import { sumBy } from 'es-toolkit/math';

import { limitBatches, type ExpiryBatch } from '@/domain/expiryBatches';
import { subtractBatches } from '@/domain/subtractBatches';

import { StockMovementBuilder } from './StockMovementBuilder';
import { appendDocument, type DraftRow } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

export interface BatchEdit {
  productId: string;
  batches: ExpiryBatch[];
}

/** Returns deltas that sum to zero: the undated delta offsets the dated ones. */
function calculateDeltas(storedBatches: ExpiryBatch[], targetBatches: ExpiryBatch[]) {
  const datedDeltas = [
    ...subtractBatches(storedBatches, targetBatches).map((batch) => ({
      ...batch,
      quantity: -batch.quantity,
    })),
    ...subtractBatches(targetBatches, storedBatches),
  ];
  const undatedDelta = { expiryDate: null, quantity: -sumBy(datedDeltas, (delta) => delta.quantity) };
  return [...datedDeltas, undatedDelta].filter((delta) => delta.quantity !== 0);
}

/** Replaces each product's batches and keeps its quantity and value. Returns the ids of changed products. */
export async function appendExpiryEdit(
  transaction: TransactionContext,
  edits: readonly BatchEdit[],
): Promise<string[]> {
  const stock = await StockMovementBuilder.load(
    transaction,
    edits.map((edit) => edit.productId),
  );
  const stockMovement = edits.flatMap(({ productId, batches }) => {
    const { state } = stock.getProductStock(productId);
    return calculateDeltas(state.batches, limitBatches(batches, state.quantity)).map(
      ({ expiryDate, quantity }): DraftRow<'stockMovement'> => ({
        productId,
        reason: 'expiryEdit',
        quantityDelta: quantity,
        valueDelta: 0,
        expiryDate,
        sourceLineNumber: 1,
      }),
    );
  });
  if (stockMovement.length > 0) {
    await appendDocument(transaction, { type: 'expiryEdit', rows: { stockMovement }, posting: [] });
  }
  return stockMovement.map((movement) => movement.productId);
}
