import { bindList } from '@/database/sqlFragments';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';
import { buildAdjustmentPosting } from './buildAdjustmentPosting';
import { getQuantitiesAtCountTime } from './getQuantitiesAtCountTime';
import { StockMovementBuilder } from './StockMovementBuilder';
import { appendDocument } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

export type CountReason = 'correction' | 'import';

export interface CountLine {
  productId: string;
  countedQuantity: Quantity;
  /** Defaults to the recorded quantity at countedAt. */
  expectedQuantity?: Quantity;
  /** Defaults to the current time. */
  countedAt?: number;
}

/** A later count of the same product already corrected the difference, which must not post twice. */
async function omitSupersededLines({ database, clock }: ServiceContext, lines: readonly CountLine[]) {
  const latestCounts = await database
    .selectFrom('stockCountLine')
    .select(({ fn }) => ['productId', fn.max('countedAt').as('countedAt')])
    .where('productId', 'in', bindList(lines.map((line) => line.productId)))
    .where('countedAt', '<=', clock.getTime())
    .groupBy('productId')
    .execute();
  const countedAtByProductId = new Map(latestCounts.map((count) => [count.productId, count.countedAt]));
  return lines.filter(
    ({ productId, countedAt = Infinity }) => countedAt >= (countedAtByProductId.get(productId) ?? 0),
  );
}

/** Moves stock by countedQuantity − expectedQuantity, so that movements after countedAt are kept. */
export async function appendStockCount(
  transaction: TransactionContext,
  { lines, reason, note }: { lines: readonly CountLine[]; reason: CountReason; note?: string },
): Promise<void> {
  const currentLines = await omitSupersededLines(transaction, lines);
  if (currentLines.length === 0) return;

  const stock = await StockMovementBuilder.load(
    transaction,
    currentLines.map((line) => line.productId),
  );
  const recordedQuantities = await getQuantitiesAtCountTime(transaction, currentLines);
  const stockCountLine = currentLines.map((line) => ({
    ...line,
    expectedQuantity: line.expectedQuantity ?? recordedQuantities.get(line.productId) ?? 0,
    countedAt: line.countedAt ?? transaction.clock.getTime(),
  }));
  const posting = stockCountLine.flatMap(({ productId, countedQuantity, expectedQuantity }, index) => {
    const difference = countedQuantity - expectedQuantity;
    if (difference === 0) return [];
    const result = stock.applyChange({
      productId,
      reason,
      change: { type: difference > 0 ? 'increase' : 'decrease', quantity: Math.abs(difference) },
      sourceLineNumber: index + 1,
    });
    return buildAdjustmentPosting('inventoryVariance', result);
  });
  await appendDocument(transaction, {
    type: 'stockCount',
    note,
    rows: { stockCountLine, stockMovement: stock.movements },
    posting,
  });
}
