import { partition } from 'es-toolkit/array';

import type { CalendarDate } from './calendarDate';
import type { DocumentType } from './documentType';
import { limitBatches, type ExpiryBatch } from './expiryBatches';
import type { Money } from './money';
import type { Quantity } from './quantity';
import { applyStockMovement, type StockChange, type StockState } from './stockMovement';

/** The movements of one document line, as the phone that recorded them saw the stock. */
export interface StockEvent {
  productId: string;
  documentType: DocumentType;
  deviceId: string;
  logicalTime: number;
  occurredAt: number;
  quantityDelta: Quantity;
  valueDelta: Money;
  batchDeltas: ExpiryBatch[];
  firstExpiryDate: CalendarDate | null;
  /** The cost that the document states for an increase. Null uses the moving average. */
  totalCost: Money | null;
  /** The product's costPrice at logicalTime. */
  costPrice: Money;
}

export interface RecordedCount extends Pick<StockEvent, 'productId' | 'deviceId' | 'logicalTime'> {
  countedQuantity: Quantity;
  countedAt: number;
  /** When the count was saved, which can be hours after countedAt. */
  recordedAt: number;
}

export const EMPTY_STOCK: StockState = { quantity: 0, value: 0, batches: [] };

function buildStockChange(event: StockEvent): StockChange {
  const { documentType, quantityDelta, batchDeltas, totalCost } = event;
  if (documentType === 'stockRevaluation') return { type: 'revaluation', unitCost: event.costPrice };
  if (quantityDelta > 0) {
    return {
      type: 'increase',
      quantity: quantityDelta,
      batches: batchDeltas,
      totalCost: totalCost ?? undefined,
    };
  }
  // A sale's date is only the earliest stored on its device; in other documents the user may have chosen it.
  const expiryDate = documentType === 'sale' ? null : event.firstExpiryDate;
  return { type: 'decrease', quantity: -quantityDelta, expiryDate };
}

function applyStockEvent(state: StockState, event: StockEvent): StockState {
  if (event.documentType === 'stockReconciliation') return state;
  if (event.documentType === 'expiryEdit') {
    return { ...state, batches: limitBatches([...state.batches, ...event.batchDeltas], state.quantity) };
  }
  return applyStockMovement(state, buildStockChange(event), event.costPrice).state;
}

/** Applies events from other phones, except those that latestCount already found on the shelf. */
export function applyIncomingEvents(
  state: StockState,
  events: readonly StockEvent[],
  latestCount: RecordedCount | undefined,
  currentTime: number,
): StockState {
  const cutoffTime = latestCount && latestCount.countedAt <= currentTime ? latestCount.countedAt : -Infinity;
  return events.filter((event) => event.occurredAt >= cutoffTime).reduce(applyStockEvent, state);
}

/** Log order decides on the counting phone, and for a count dated in the future; otherwise timestamps are compared. */
function precedesCount(event: StockEvent, count: RecordedCount, currentTime: number): boolean {
  if (event.documentType === 'stockCount') return true;
  if (event.deviceId !== count.deviceId && count.countedAt <= currentTime) {
    return event.occurredAt < count.countedAt;
  }
  const isDuringCount = event.occurredAt > count.countedAt && event.occurredAt <= count.recordedAt;
  return event.logicalTime < count.logicalTime && !isDuringCount;
}

/** Returns a product's stock from all of its events, in log order. */
export function replayStockEvents(
  events: readonly StockEvent[],
  latestCount: RecordedCount | undefined,
  currentTime: number,
): StockState {
  if (!latestCount) return events.reduce(applyStockEvent, EMPTY_STOCK);

  const [earlierEvents, laterEvents] = partition(events, (event) =>
    precedesCount(event, latestCount, currentTime),
  );
  const uncountedState = earlierEvents.reduce(applyStockEvent, EMPTY_STOCK);
  const difference = latestCount.countedQuantity - uncountedState.quantity;
  const { state: countedState } = applyStockMovement(
    uncountedState,
    { type: difference > 0 ? 'increase' : 'decrease', quantity: Math.abs(difference) },
    (earlierEvents.at(-1) ?? laterEvents[0])?.costPrice ?? 0,
  );
  return laterEvents.reduce(applyStockEvent, countedState);
}
