import { sumBy } from 'es-toolkit/math';

import type { Cart, CartLine, Discount } from './Cart';
import { scaleAmount, type Money } from '../money';
import { calculateLineAmount, priceSaleLines } from '../salePricing';
import { BASIS_POINTS_PER_UNIT } from '../vat';

/** The result never exceeds baseAmount, which can shrink after discount was set. */
export function calculateDiscount(baseAmount: Money, discount: Discount | null): Money {
  if (!discount) return 0;
  return discount.kind === 'percent'
    ? scaleAmount(baseAmount, discount.value, BASIS_POINTS_PER_UNIT)
    : Math.min(discount.value, baseAmount);
}

export function calculateLineDiscount(line: CartLine): Money {
  return calculateDiscount(calculateLineAmount(line), line.discount);
}

/** Returns the amount of line after its own discount and before the cart discount. */
export function calculateLineSubtotal(line: CartLine): Money {
  return calculateLineAmount(line) - calculateLineDiscount(line);
}

export function priceCart(cart: Cart) {
  const subtotal = sumBy(cart.lines, calculateLineSubtotal);
  const cartDiscount = calculateDiscount(subtotal, cart.discount);
  const linesInScanOrder = cart.lines
    .map((line) => ({ ...line, lineDiscount: calculateLineDiscount(line) }))
    .reverse();
  const lines = priceSaleLines(linesInScanOrder, cartDiscount);
  return {
    lines,
    subtotal,
    cartDiscount,
    total: subtotal - cartDiscount,
    vatTotal: sumBy(lines, (line) => line.vatAmount),
  };
}

/** Returns the stock quantity of productId over all lines of cart. */
export function sumProductQuantity(cart: Cart, productId: string): number {
  return sumBy(cart.lines, (line) => (line.productId === productId ? line.quantity * line.packSize : 0));
}
