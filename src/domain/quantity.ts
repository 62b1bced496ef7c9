import { scaleAmount, type Money } from './money';

/** An integer quantity in thousandths of a unit. */
export type Quantity = number;

export const QUANTITY_EXPONENT = 3;
export const ONE_UNIT: Quantity = 1000;

export const UNITS = ['piece', 'kg', 'l'] as const;
export type Unit = (typeof UNITS)[number];

/** Returns unitPrice × quantity, rounded to minor units. */
export function multiplyByQuantity(unitPrice: Money, quantity: Quantity): Money {
  return scaleAmount(unitPrice, quantity, ONE_UNIT);
}
