import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { CalendarDate } from './calendarDate';
import { limitBatches, mergeBatches, takeFromBatches, type ExpiryBatch } from './expiryBatches';
import { allocateAmount, negateAmount, scaleAmount, type Money } from './money';
import { multiplyByQuantity, type Quantity } from './quantity';

export const STOCK_MOVEMENT_REASONS = [
  'sale',
  'refund',
  'void',
  'opening',
  'import',
  'receive',
  'supplierReturn',
  'damage',
  'expired',
  'writeOff',
  'correction',
  'revaluation',
  'expiryEdit',
  'reconciliation',
] as const;
export type StockMovementReason = (typeof STOCK_MOVEMENT_REASONS)[number];

/** The stock of one product. The moving average is value / quantity and is never stored rounded. */
export interface StockState {
  quantity: Quantity;
  value: Money;
  /** Positive batches, earliest date first. The rest of quantity is undated. */
  batches: ExpiryBatch[];
}

export type StockChange =
  | {
      type: 'decrease';
      quantity: Quantity;
      /** A batch to consume before the earliest one. */
      expiryDate?: CalendarDate | null;
      /** Replaces the moving-average cost. */
      totalCost?: Money;
    }
  | {
      type: 'increase';
      quantity: Quantity;
      /** The dated part of quantity. */
      batches?: ExpiryBatch[];
      /** Defaults to the moving average, or to costPrice when nothing is in stock. */
      totalCost?: Money;
    }
  | { type: 'revaluation'; unitCost: Money };

export interface StockMovementPart {
  quantityDelta: Quantity;
  valueDelta: Money;
  expiryDate: CalendarDate | null;
}

interface StockEffect {
  quantityDelta: Quantity;
  /** The amount to post to `inventory`. */
  valueDelta: Money;
  /** The signed cost of the moved goods. costDelta − valueDelta posts to `cogs`. */
  costDelta: Money;
  batchDeltas: ExpiryBatch[];
}

export interface StockMovementResult extends Omit<StockEffect, 'batchDeltas'> {
  state: StockState;
  /** One part per affected expiry date, then the undated part. */
  parts: StockMovementPart[];
}

type ChangeOfType<Type> = Extract<StockChange, { type: Type }>;

function calculateDecrease(
  state: StockState,
  change: ChangeOfType<'decrease'>,
  costPrice: Money,
): StockEffect {
  const stockedQuantity = Math.min(change.quantity, Math.max(state.quantity, 0));
  const stockedCost = stockedQuantity > 0 ? scaleAmount(state.value, stockedQuantity, state.quantity) : 0;
  const cost =
    change.totalCost ?? stockedCost + multiplyByQuantity(costPrice, change.quantity - stockedQuantity);
  const orderedBatches = partition(state.batches, (batch) => batch.expiryDate === change.expiryDate).flat();
  return {
    quantityDelta: negateAmount(change.quantity),
    valueDelta: negateAmount(cost),
    costDelta: negateAmount(cost),
    batchDeltas: takeFromBatches(orderedBatches, change.quantity).map((batch) => ({
      ...batch,
      quantity: -batch.quantity,
    })),
  };
}

function calculateIncrease(
  state: StockState,
  change: ChangeOfType<'increase'>,
  costPrice: Money,
): StockEffect {
  const hasStock = state.quantity > 0;
  const nextQuantity = state.quantity + change.quantity;
  const cost =
    change.totalCost ??
    (hasStock
      ? scaleAmount(state.value, change.quantity, state.quantity)
      : multiplyByQuantity(costPrice, change.quantity));
  const nextValue = hasStock ? state.value + cost : scaleAmount(cost, nextQuantity, change.quantity);
  return {
    quantityDelta: change.quantity,
    valueDelta: nextValue - state.value,
    costDelta: cost,
    // An increase first covers negative stock; only the rest joins a batch.
    batchDeltas: limitBatches(change.batches ?? [], Math.min(change.quantity, nextQuantity)),
  };
}

function calculateEffect(state: StockState, change: StockChange, costPrice: Money): StockEffect {
  if (change.type === 'decrease') return calculateDecrease(state, change, costPrice);
  if (change.type === 'increase') return calculateIncrease(state, change, costPrice);
  const valueDelta = multiplyByQuantity(change.unitCost, state.quantity) - state.value;
  return { quantityDelta: 0, valueDelta, costDelta: valueDelta, batchDeltas: [] };
}

function splitByExpiryDate({ quantityDelta, valueDelta, batchDeltas }: StockEffect): StockMovementPart[] {
  if (quantityDelta === 0 && valueDelta === 0) return [];
  if (batchDeltas.length === 0) return [{ quantityDelta, valueDelta, expiryDate: null }];

  const undatedDelta = {
    expiryDate: null,
    quantity: quantityDelta - sumBy(batchDeltas, (batch) => batch.quantity),
  };
  const deltas = [...batchDeltas, undatedDelta].filter((delta) => delta.quantity !== 0);
  const valueShares = allocateAmount(
    valueDelta,
    deltas.map((delta) => Math.abs(delta.quantity)),
  );
  return deltas.map((delta, index) => ({
    quantityDelta: delta.quantity,
    valueDelta: valueShares[index] ?? 0,
    expiryDate: delta.expiryDate,
  }));
}

/**
 * Applies change, whose quantity is positive, under moving-average costing and earliest-expiry-first
 * consumption. costPrice values any part that stock does not cover.
 */
export function applyStockMovement(
  state: StockState,
  change: StockChange,
  costPrice: Money,
): StockMovementResult {
  const effect = calculateEffect(state, change, costPrice);
  return {
    quantityDelta: effect.quantityDelta,
    valueDelta: effect.valueDelta,
    costDelta: effect.costDelta,
    parts: splitByExpiryDate(effect),
    state: {
      quantity: state.quantity + effect.quantityDelta,
      value: state.value + effect.valueDelta,
      batches: mergeBatches([...state.batches, ...effect.batchDeltas]),
    },
  };
}
