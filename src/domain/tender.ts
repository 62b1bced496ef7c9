import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { roundToStep, type Money } from './money';
import { PAYMENT_METHODS, type PaymentMethod } from './payment';
import type { SalePayment } from './salePayments';

const SUGGESTION_COUNT = 3;

/** 1, 5, 10, 20, 50, 100, 200 and so on, in major units. */
const BANKNOTE_VALUES = [
  1,
  ...[0, 1, 2, 3, 4, 5].flatMap((power) => [5, 10, 20].map((value) => value * 10 ** power)),
];

/** What a customer hands over. Cash may exceed what is due. */
export interface Tender {
  method: PaymentMethod;
  amount: Money;
}

export interface Checkout {
  total: Money;
  cashRoundingStep: Money;
  tenders: readonly Tender[];
}

function sumTenders(tenders: readonly Tender[], method: PaymentMethod): Money {
  return sumBy(tenders, (tender) => (tender.method === method ? tender.amount : 0));
}

function calculateUnroundedCashPart({ total, tenders }: Checkout): Money {
  return total - sumBy(tenders, (tender) => (tender.method === 'cash' ? 0 : tender.amount));
}

/** Returns the amount by method that settles checkout. */
export function calculateAmountDue(checkout: Checkout, method: PaymentMethod): Money {
  const cashPart = calculateUnroundedCashPart(checkout);
  const tenderedCash = sumTenders(checkout.tenders, 'cash');
  if (method === 'cash') return Math.max(roundToStep(cashPart, checkout.cashRoundingStep) - tenderedCash, 0);
  // Only whole rounding steps of cash are kept; the rest is returned as change.
  return cashPart - (tenderedCash - (tenderedCash % checkout.cashRoundingStep));
}

/** Converts the tenders of a settled checkout to one payment per method. */
export function buildPayments(checkout: Checkout): SalePayment[] {
  const usedMethods = PAYMENT_METHODS.filter((method) =>
    checkout.tenders.some((tender) => tender.method === method),
  );
  return usedMethods.map((method) => {
    const amount = sumTenders(checkout.tenders, method);
    if (method !== 'cash') return { method, amount, tendered: null };
    return {
      method,
      amount: roundToStep(calculateUnroundedCashPart(checkout), checkout.cashRoundingStep),
      tendered: amount,
    };
  });
}

/** Returns the amounts above amountDue that a customer is likely to hand over. */
export function suggestCashAmounts(amountDue: Money, currencyExponent: number): Money[] {
  const banknotes = BANKNOTE_VALUES.map((value) => value * 10 ** currencyExponent).filter(
    (banknote) => banknote * 10 > amountDue,
  );
  const amounts = uniq(banknotes.map((banknote) => Math.ceil(amountDue / banknote) * banknote));
  return amounts
    .filter((amount) => amount > amountDue)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT);
}
