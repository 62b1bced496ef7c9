import { priceSaleLines } from './salePricing';

function createLine(unitPrice, vatRateBasisPoints, lineDiscount = 0) {
  return { quantity: 1000, unitPrice, vatRateBasisPoints, fixedAmount: null, lineDiscount };
}

test('rounds VAT per line: three lines of 1.00 at 21% include 0.51', () => {
  const lines = priceSaleLines([createLine(100, 2100), createLine(100, 2100), createLine(100, 2100)], 0);

  expect(lines.map((line) => line.vatAmount)).toEqual([17, 17, 17]);
});

test('computes VAT after a line discount', () => {
  expect(priceSaleLines([createLine(100000, 500, 10000)], 0)).toMatchObject([
    { lineTotal: 90000, vatAmount: 4286 },
  ]);
});

test('allocates a cart discount across VAT rates', () => {
  expect(priceSaleLines([createLine(1000, 2100), createLine(1000, 400)], 200)).toMatchObject([
    { lineTotal: 900, vatAmount: 156 },
    { lineTotal: 900, vatAmount: 35 },
  ]);
});

test('rejects a cart discount greater than the subtotal', () => {
  expect(() => priceSaleLines([createLine(100, 0)], 101)).toThrow('discountExceedsTotal');
});
