import type { NewCartLine } from './Cart';
import { scaleAmount, type Money } from '../money';
import { ONE_UNIT, type Unit } from '../quantity';

interface SellableProduct {
  id: string | null;
  name: string;
  unit: Unit;
  salePrice: Money;
  vatRateBasisPoints: number;
}

/** Returns one unit of product, changed by overrides. */
export function createCartLine(product: SellableProduct, overrides: Partial<NewCartLine> = {}): NewCartLine {
  const { id, name, unit, salePrice, vatRateBasisPoints } = product;
  return {
    productId: id,
    name,
    unit,
    quantity: ONE_UNIT,
    packSize: 1,
    unitPrice: salePrice,
    vatRateBasisPoints,
    fixedAmount: null,
    discount: null,
    ...overrides,
  };
}

/** Returns the fields of a line that costs exactly amount. The quantity follows from unitPrice. */
export function getFixedAmountFields(
  amount: Money,
  unitPrice: Money,
): Pick<NewCartLine, 'quantity' | 'fixedAmount'> {
  return {
    quantity: unitPrice > 0 ? Math.max(scaleAmount(amount, ONE_UNIT, unitPrice), 1) : ONE_UNIT,
    fixedAmount: amount,
  };
}
