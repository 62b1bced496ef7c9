import { sum } from 'es-toolkit/math';

/** An integer amount in the currency's minor units. */
export type Money = number;

/** Returns -value without producing negative zero. */
export function negateAmount(value: number): number {
  return 0 - value;
}

/** Returns amount × numerator / denominator, rounded half away from zero. Exact past 2^53. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const dividend = BigInt(Math.abs(amount)) * BigInt(Math.abs(numerator));
  const divisor = BigInt(Math.abs(denominator));
  const magnitude = Number((2n * dividend + divisor) / (2n * divisor));
  return amount * numerator * denominator < 0 ? negateAmount(magnitude) : magnitude;
}

/** Rounds amount to the nearest multiple of step, half away from zero. */
export function roundToStep(amount: Money, step: Money): Money {
  return scaleAmount(amount, 1, step) * step;
}

/**
 * Splits amount in proportion to non-negative weights by largest remainder, so that the shares sum to
 * amount. Equal remainders favor the lower index.
 */
export function allocateAmount(amount: Money, weights: readonly number[]): Money[] {
  if (amount === 0) return weights.map(() => 0);
  if (amount < 0) return allocateAmount(-amount, weights).map(negateAmount);

  const totalWeight = BigInt(sum(weights));
  const parts = weights.map((weight) => {
    const dividend = BigInt(amount) * BigInt(weight);
    return { share: Number(dividend / totalWeight), remainder: Number(dividend % totalWeight) };
  });
  const unallocatedAmount = amount - sum(parts.map((part) => part.share));
  const partsByRemainder = [...parts].sort((first, second) => second.remainder - first.remainder);
  for (const part of partsByRemainder.slice(0, unallocatedAmount)) part.share += 1;
  return parts.map((part) => part.share);
}
