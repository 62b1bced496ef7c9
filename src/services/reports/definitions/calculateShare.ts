import { scaleAmount, type Money } from '@/domain/money';
import { BASIS_POINTS_PER_UNIT } from '@/domain/vat';

const STEP_BASIS_POINTS = 10;

/** Returns amount / total in basis points, rounded to 0.1%, or null unless total is positive. */
export function calculateShare(amount: Money, total: Money): number | null {
  if (total <= 0) return null;
  return scaleAmount(amount, BASIS_POINTS_PER_UNIT / STEP_BASIS_POINTS, total) * STEP_BASIS_POINTS;
}
