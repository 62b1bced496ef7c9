import fc from 'fast-check';

import { PAYMENT_METHODS } from './payment';
import { calculateChange, settlePayments } from './salePayments';
import { buildPayments, calculateAmountDue, suggestCashAmounts } from './tender';

test('splits 47.00 into card 15.00 and cash 32.00 with 18.00 change', () => {
  const payments = buildPayments({
    total: 4700,
    cashRoundingStep: 1,
    tenders: [
      { method: 'card', amount: 1500 },
      { method: 'cash', amount: 5000 },
    ],
  });

  expect(payments).toMatchObject([
    { method: 'cash', amount: 3200 },
    { method: 'card', amount: 1500 },
  ]);
  expect(calculateChange(payments)).toBe(1800);
});

test('suggests 15, 20 and 50 for 13.73', () => {
  expect(suggestCashAmounts(1373, 2)).toEqual([1500, 2000, 5000]);
});

test('any partial tenders followed by the amount due settle within half a rounding step', () => {
  const methodArbitrary = fc.constantFrom(...PAYMENT_METHODS);
  const partialTendersArbitrary = fc.array(
    fc.record({ method: methodArbitrary, amount: fc.integer({ min: 1, max: 400 }) }),
  );
  fc.assert(
    fc.property(
      fc.nat(1000),
      fc.constantFrom(1, 5, 50),
      partialTendersArbitrary,
      methodArbitrary,
      (total, cashRoundingStep, tenders, lastMethod) => {
        const checkout = { total, cashRoundingStep, tenders: [] };
        for (const tender of tenders) {
          if (tender.amount < calculateAmountDue(checkout, tender.method)) checkout.tenders.push(tender);
        }
        checkout.tenders.push({ method: lastMethod, amount: calculateAmountDue(checkout, lastMethod) });

        const roundingAmount = settlePayments(total, buildPayments(checkout), cashRoundingStep);

        expect(Math.abs(roundingAmount)).toBeLessThanOrEqual(cashRoundingStep / 2);
      },
    ),
    { numRuns: 2000 },
  );
});
