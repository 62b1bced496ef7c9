import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { DomainError } from './errors/DomainError';
import { roundToStep, type Money } from './money';
import type { PaymentMethod } from './payment';

export interface SalePayment {
  method: PaymentMethod;
  /** For cash, the amount that stays in the drawer: tendered − change. */
  amount: Money;
  tendered: Money | null;
}

/**
 * Checks that payments settle total, with only the cash part rounded to cashRoundingStep.
 * Returns the rounding amount: the sum of payments − total.
 */
export function settlePayments(
  total: Money,
  payments: readonly SalePayment[],
  cashRoundingStep: Money,
): Money {
  const [cashPayments, otherPayments] = partition(payments, (payment) => payment.method === 'cash');
  const cashDue = total - sumBy(otherPayments, (payment) => payment.amount);
  const cashPaid = sumBy(cashPayments, (payment) => payment.amount);
  const expectedCash = cashPayments.length > 0 ? roundToStep(cashDue, cashRoundingStep) : cashDue;
  if (cashDue < 0 || cashPaid !== expectedCash) throw new DomainError('paymentsDoNotMatchTotal', { total });
  if (cashPayments.some(({ amount, tendered }) => tendered !== null && tendered < amount)) {
    throw new DomainError('tenderedBelowAmount');
  }
  return cashPaid - cashDue;
}

export function calculateChange(payments: readonly SalePayment[]): Money {
  return sumBy(payments, ({ amount, tendered }) => (tendered ?? amount) - amount);
}
