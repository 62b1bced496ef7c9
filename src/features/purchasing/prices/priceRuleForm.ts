import { negateAmount, type Money } from '@/domain/money';
import type { PriceRule } from '@/domain/priceChange';

/** Each way to change prices: the rule type, the sign of the typed value, and the keypad's number kind. */
export const PRICE_METHODS = {
  raisePercent: { type: 'percent', isDecrease: false, numberKind: 'percent' },
  raiseAmount: { type: 'amount', isDecrease: false, numberKind: 'money' },
  lowerPercent: { type: 'percent', isDecrease: true, numberKind: 'percent' },
  lowerAmount: { type: 'amount', isDecrease: true, numberKind: 'money' },
  targetMargin: { type: 'margin', isDecrease: false, numberKind: 'percent' },
} as const;

export type PriceMethod = keyof typeof PRICE_METHODS;

export interface PriceRuleForm {
  method: PriceMethod;
  /** Unsigned; null until typed. */
  value: number | null;
  roundingStep: Money;
}

export function buildPriceRule({ method, value, roundingStep }: PriceRuleForm): PriceRule | null {
  if (value === null) return null;
  const { type, isDecrease } = PRICE_METHODS[method];
  return { type, value: isDecrease ? negateAmount(value) : value, roundingStep };
}
