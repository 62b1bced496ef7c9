import type { CalendarDate } from './calendarDate';
import type { Quantity } from './quantity';

export interface ExpiryBatch {
  expiryDate: CalendarDate;
  quantity: Quantity;
}

/** Sums batches per date and returns the positive sums, earliest date first. */
export function mergeBatches(batches: readonly ExpiryBatch[]): ExpiryBatch[] {
  const quantityByDate = new Map<CalendarDate, Quantity>();
  for (const { expiryDate, quantity } of batches) {
    quantityByDate.set(expiryDate, (quantityByDate.get(expiryDate) ?? 0) + quantity);
  }
  return [...quantityByDate]
    .map(([expiryDate, quantity]) => ({ expiryDate, quantity }))
    .filter((batch) => batch.quantity > 0)
    .sort((first, second) => (first.expiryDate < second.expiryDate ? -1 : 1));
}

/** Returns up to maximumQuantity from batches, in their given order. */
export function takeFromBatches(batches: readonly ExpiryBatch[], maximumQuantity: Quantity): ExpiryBatch[] {
  const takenBatches: ExpiryBatch[] = [];
  let remainingQuantity = maximumQuantity;
  for (const batch of batches) {
    if (remainingQuantity <= 0) break;
    const quantity = Math.min(batch.quantity, remainingQuantity);
    takenBatches.push({ expiryDate: batch.expiryDate, quantity });
    remainingQuantity -= quantity;
  }
  return takenBatches;
}

/** Limits the total of batches to maximumQuantity by dropping the earliest dates, which sell first. */
export function limitBatches(batches: readonly ExpiryBatch[], maximumQuantity: Quantity): ExpiryBatch[] {
  return takeFromBatches(mergeBatches(batches).reverse(), maximumQuantity).reverse();
}
