import { sum } from 'es-toolkit/math';

import { DomainError } from './errors/DomainError';
import { allocateAmount, type Money } from './money';
import { multiplyByQuantity, type Quantity } from './quantity';
import { calculateIncludedVat } from './vat';

interface UnpricedLine {
  quantity: Quantity;
  unitPrice: Money;
  vatRateBasisPoints: number;
  /** Replaces unitPrice × quantity: the total of a price label, or the amount that a customer asked for. */
  fixedAmount: Money | null;
  lineDiscount: Money;
}

interface LineAmounts {
  /** lineDiscount plus the line's share of the cart discount. */
  discountAmount: Money;
  lineTotal: Money;
  vatAmount: Money;
}

/** Returns the amount of line before any discount. */
export function calculateLineAmount(
  line: Pick<UnpricedLine, 'quantity' | 'unitPrice' | 'fixedAmount'>,
): Money {
  return line.fixedAmount ?? multiplyByQuantity(line.unitPrice, line.quantity);
}

/** Allocates cartDiscount to lines by largest remainder, then computes VAT per line. */
export function priceSaleLines<Line extends UnpricedLine>(
  lines: readonly Line[],
  cartDiscount: Money,
): (Line & LineAmounts)[] {
  const subtotals = lines.map((line) => calculateLineAmount(line) - line.lineDiscount);
  if (subtotals.some((subtotal) => subtotal < 0) || cartDiscount > sum(subtotals)) {
    throw new DomainError('discountExceedsTotal');
  }
  const cartDiscountShares = allocateAmount(cartDiscount, subtotals);
  return lines.map((line, index) => {
    const cartDiscountShare = cartDiscountShares[index] ?? 0;
    const lineTotal = (subtotals[index] ?? 0) - cartDiscountShare;
    return {
      ...line,
      discountAmount: line.lineDiscount + cartDiscountShare,
      lineTotal,
      vatAmount: calculateIncludedVat(lineTotal, line.vatRateBasisPoints),
    };
  });
}
