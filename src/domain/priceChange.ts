import type { ProductPrices } from './margin';
import { roundToStep, scaleAmount, type Money } from './money';
import { BASIS_POINTS_PER_UNIT } from './vat';

const COMMON_PRICE_STEPS: Money[] = [1000, 500, 100, 50, 10, 5];

/** Limits an inferred step to 4% of the price. */
const MINIMUM_STEPS_PER_PRICE = 25;

export interface PriceRule {
  type: 'percent' | 'amount' | 'margin';
  /** A signed change in basis points or minor units, or a margin on the net price in basis points. */
  value: number;
  roundingStep: Money;
}

function roundUpToStep(amount: Money, step: Money): Money {
  return Math.ceil(amount / step) * step;
}

/** Returns currentPrice when rounding would make the product free or reverse the direction of the change. */
function roundChangedPrice(currentPrice: Money, exactPrice: Money, roundingStep: Money): Money {
  const roundedPrice = roundToStep(exactPrice, roundingStep);
  const keepsDirection = Math.sign(roundedPrice - currentPrice) === Math.sign(exactPrice - currentPrice);
  return roundedPrice > 0 && keepsDirection ? roundedPrice : currentPrice;
}

/** Returns price × numerator / denominator, rounded to roundingStep. */
export function scalePrice(price: Money, numerator: number, denominator: number, roundingStep: Money): Money {
  return roundChangedPrice(price, scaleAmount(price, numerator, denominator), roundingStep);
}

/** Returns the new sale price. A margin rounds up, and leaves a product without a cost unchanged. */
export function applyPriceRule(product: ProductPrices, { type, value, roundingStep }: PriceRule): Money {
  const { salePrice, costPrice, vatRateBasisPoints } = product;
  if (type === 'amount') return roundChangedPrice(salePrice, salePrice + value, roundingStep);
  if (type === 'percent') {
    return scalePrice(salePrice, BASIS_POINTS_PER_UNIT + value, BASIS_POINTS_PER_UNIT, roundingStep);
  }
  if (costPrice === 0) return salePrice;
  return roundUpToStep(
    scaleAmount(costPrice, BASIS_POINTS_PER_UNIT + vatRateBasisPoints, BASIS_POINTS_PER_UNIT - value),
    roundingStep,
  );
}

/** Returns the coarsest multiple of minimumStep that price appears to be rounded to: 0.50 for 41.50. */
function inferPriceStep(price: Money, minimumStep: Money): Money {
  const isPlausible = (step: Money) =>
    price % step === 0 && step % minimumStep === 0 && step * MINIMUM_STEPS_PER_PRICE <= price;
  return COMMON_PRICE_STEPS.find(isPlausible) ?? minimumStep;
}

/** Returns the sale price that keeps the margin of product at newCostPrice, or null if no rise is needed. */
export function suggestSalePrice(
  { salePrice, costPrice }: Pick<ProductPrices, 'salePrice' | 'costPrice'>,
  newCostPrice: Money,
  roundingStep: Money,
): Money | null {
  if (costPrice === 0) return null;
  const exactPrice = scaleAmount(salePrice, newCostPrice, costPrice);
  return exactPrice > salePrice ? roundUpToStep(exactPrice, inferPriceStep(salePrice, roundingStep)) : null;
}
