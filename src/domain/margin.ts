import { scaleAmount, type Money } from './money';
import { BASIS_POINTS_PER_UNIT, calculateIncludedVat } from './vat';

/** One decimal place of a percentage. */
const MARGIN_STEP_BASIS_POINTS = 10;

export interface ProductPrices {
  /** Includes VAT. */
  salePrice: Money;
  /** Net of VAT. */
  costPrice: Money;
  vatRateBasisPoints: number;
}

/** Returns the profit per unit and its share of the net price, or null without a cost or a price. */
export function calculateMargin({ salePrice, costPrice, vatRateBasisPoints }: ProductPrices) {
  const netPrice = salePrice - calculateIncludedVat(salePrice, vatRateBasisPoints);
  if (netPrice === 0 || costPrice === 0) return null;
  const profit = netPrice - costPrice;
  const marginBasisPoints =
    scaleAmount(profit, BASIS_POINTS_PER_UNIT, netPrice * MARGIN_STEP_BASIS_POINTS) *
    MARGIN_STEP_BASIS_POINTS;
  return { profit, marginBasisPoints };
}
