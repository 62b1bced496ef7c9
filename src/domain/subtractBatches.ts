import { mergeBatches, type ExpiryBatch } from './expiryBatches';

/** Returns, for each date, the quantity by which minuend exceeds subtrahend. */
export function subtractBatches(
  minuend: readonly ExpiryBatch[],
  subtrahend: readonly ExpiryBatch[],
): ExpiryBatch[] {
  return mergeBatches([...minuend, ...subtrahend.map((batch) => ({ ...batch, quantity: -batch.quantity }))]);
}
