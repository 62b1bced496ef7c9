import { groupBy, minBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import { mergeBatches } from '@/domain/expiryBatches';
import { creditAccount, debitAccount } from '@/domain/ledger';
import type { StockState } from '@/domain/stockMovement';
import { applyIncomingEvents, EMPTY_STOCK, replayStockEvents, type StockEvent } from '@/domain/stockReplay';

import { STAFF_DOCUMENT_TYPES } from './staffPermissions';
import { findLatestCounts, listStockEvents } from './stockEvents';
import { listStockSums, subtractStockSums, type StockSums } from './stockSums';
import { getVersionVectorBefore, type VersionVector } from './versionVector';
import { appendDocument, type DraftRow } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

function isFromFormerOwner({ documentType }: StockEvent): boolean {
  return documentType !== 'stockReconciliation' && !STAFF_DOCUMENT_TYPES.includes(documentType);
}

/** Reads the whole change log, which only a former owner's stock documents require. */
async function replayProducts(
  transaction: TransactionContext,
  productIds: string[],
): Promise<Record<string, StockState>> {
  if (productIds.length === 0) return {};
  const events = await listStockEvents(transaction, {}, productIds);
  const latestCounts = await findLatestCounts(transaction, {}, productIds);
  return mapValues(
    groupBy(events, (event) => event.productId),
    (productEvents, productId) =>
      replayStockEvents(productEvents, latestCounts[productId], transaction.clock.getTime()),
  );
}

function getStateBeforeEvents(sums: StockSums, events: StockEvent[]): StockState {
  const { quantity, value, batches } = subtractStockSums(sums, {
    quantity: sumBy(events, (event) => event.quantityDelta),
    value: sumBy(events, (event) => event.valueDelta),
    batches: events.flatMap((event) => event.batchDeltas),
  });
  return { quantity, value, batches: mergeBatches(batches) };
}

function buildMovements(
  productId: string,
  { quantity, value, batches }: StockSums,
): DraftRow<'stockMovement'>[] {
  const parts = [
    ...batches.map((batch) => ({
      expiryDate: batch.expiryDate,
      quantityDelta: batch.quantity,
      valueDelta: 0,
    })),
    {
      expiryDate: null,
      quantityDelta: quantity - sumBy(batches, (batch) => batch.quantity),
      valueDelta: value,
    },
  ];
  return parts
    .filter((part) => part.quantityDelta !== 0 || part.valueDelta !== 0)
    .map((part) => ({ ...part, productId, reason: 'reconciliation', sourceLineNumber: 1 }));
}

/**
 * Other phones cost and date their movements from stock that may be stale. This applies the movements beyond
 * previousVector to the owner device's own stock, and posts the difference from their plain sums.
 */
export async function reconcileStock(
  transaction: TransactionContext,
  previousVector: VersionVector,
): Promise<void> {
  const events = await listStockEvents(transaction, previousVector);
  // A count that found no difference has no movement, and so no event.
  const countedIds = Object.keys(await findLatestCounts(transaction, previousVector));
  const eventsByProductId = groupBy(events, (event) => event.productId);
  const productIds = uniq([...Object.keys(eventsByProductId), ...countedIds]);
  if (productIds.length === 0) return;

  const replayedIds = [...events.filter(isFromFormerOwner).map((event) => event.productId), ...countedIds];
  const replayedStates = await replayProducts(transaction, replayedIds);
  const currentTime = transaction.clock.getTime();
  // logicalTime is never below countedAt, so an earlier entry cannot be a count that skips an event.
  const startTime = minBy(events, (event) => event.occurredAt)?.occurredAt ?? currentTime;
  const startVector = await getVersionVectorBefore(transaction, startTime);
  const latestCounts = await findLatestCounts(transaction, startVector, productIds);

  function calculateState(productId: string, sums: StockSums): StockState {
    const productEvents = eventsByProductId[productId] ?? [];
    const state = getStateBeforeEvents(sums, productEvents);
    return (
      replayedStates[productId] ??
      applyIncomingEvents(state, productEvents, latestCounts[productId], currentTime)
    );
  }

  const stockMovement = (await listStockSums(transaction, productIds)).flatMap(({ productId, ...sums }) => {
    const state = sums.isArchived || !sums.tracksStock ? EMPTY_STOCK : calculateState(productId, sums);
    return buildMovements(productId, subtractStockSums(state, sums));
  });
  if (stockMovement.length === 0) return;

  const valueDelta = sumBy(stockMovement, (movement) => movement.valueDelta);
  await appendDocument(transaction, {
    type: 'stockReconciliation',
    rows: { stockMovement },
    posting: [debitAccount('inventory', valueDelta), creditAccount('inventoryVariance', valueDelta)],
  });
}
