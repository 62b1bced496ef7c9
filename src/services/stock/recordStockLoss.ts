import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { calendarDateSchema, idSchema, noteSchema, positiveQuantitySchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { buildAdjustmentPosting } from './buildAdjustmentPosting';
import { StockMovementBuilder } from './StockMovementBuilder';
import { requireOwnerRole } from '../session/role';
import { appendDocument } from '../writePath/appendDocument';
import { runInTransaction } from '../writePath/runInTransaction';

const stockLossInputSchema = v.object({
  productId: idSchema,
  quantity: positiveQuantitySchema,
  reason: v.optional(v.picklist(['damage', 'expired', 'writeOff']), 'damage'),
  /** The batch to take quantity from. Null consumes the earliest dates. */
  expiryDate: v.nullish(calendarDateSchema, null),
  note: v.optional(noteSchema, ''),
});

/** Writes goods off to `inventoryLoss`. Refuses more than the product, or the chosen batch, holds. */
export function recordStockLoss(
  context: ServiceContext,
  input: v.InferInput<typeof stockLossInputSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { productId, quantity, reason, expiryDate, note } = parseInput(stockLossInputSchema, input);
    await requireOwnerRole(transaction);
    const stock = await StockMovementBuilder.load(transaction, [productId]);
    const { state } = stock.getProductStock(productId);
    const source =
      expiryDate === null ? state : state.batches.find((batch) => batch.expiryDate === expiryDate);
    if (!source || quantity > source.quantity)
      throw new DomainError('lossExceedsStock', { field: 'quantity' });

    const result = stock.applyChange({
      productId,
      reason,
      change: { type: 'decrease', quantity, expiryDate },
    });
    await appendDocument(transaction, {
      type: 'stockLoss',
      note,
      rows: { stockMovement: stock.movements },
      posting: buildAdjustmentPosting('inventoryLoss', result),
    });
  });
}
