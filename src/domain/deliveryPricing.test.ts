import * as fc from 'fast-check';

import { priceDeliveryLine } from './deliveryPricing';

const LINE = { quantity: 24_000, unitCost: null, fixedAmount: null, costPrice: 40, vatRateBasisPoints: 1000 };

test('adds VAT to a cost without VAT', () => {
  expect(priceDeliveryLine({ ...LINE, unitCost: 50 }, false)).toMatchObject({
    netAmount: 1200,
    vatAmount: 120,
  });
});

test('extracts VAT from a cost with VAT', () => {
  expect(priceDeliveryLine({ ...LINE, unitCost: 55 }, true)).toMatchObject({
    netAmount: 1200,
    vatAmount: 120,
    netUnitCost: 50,
  });
});

test('keeps a line total that does not divide into its units', () => {
  expect(priceDeliveryLine({ ...LINE, fixedAmount: 1000 }, false)).toMatchObject({
    netAmount: 1000,
    netUnitCost: 42,
  });
});

test('splits an amount with VAT into parts that sum to it', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.nat(10_000), (fixedAmount, vatRateBasisPoints) => {
      const { netAmount, vatAmount } = priceDeliveryLine({ ...LINE, fixedAmount, vatRateBasisPoints }, true);
      expect(netAmount + vatAmount).toBe(fixedAmount);
    }),
  );
});

test('preserves costPrice when no cost is typed and costs include VAT', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.nat(10_000), (costPrice, vatRateBasisPoints) => {
      expect(priceDeliveryLine({ ...LINE, costPrice, vatRateBasisPoints }, true).netUnitCost).toBe(costPrice);
    }),
  );
});
