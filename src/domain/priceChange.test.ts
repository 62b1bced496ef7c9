import { applyPriceRule, suggestSalePrice } from './priceChange';

const PRODUCT = { salePrice: 119, costPrice: 80, vatRateBasisPoints: 1000 };

describe('applyPriceRule', () => {
  test.each([
    ['raises by a percentage', 'percent', 1000, 1, 131],
    ['lowers by a percentage', 'percent', -1000, 1, 107],
    ['raises by an amount', 'amount', 20, 1, 139],
    ['rounds to the nearest step', 'percent', 1000, 5, 130],
    ['adds VAT to the net price of a target margin', 'margin', 2000, 1, 110],
    ['rounds a target margin up', 'margin', 2000, 25, 125],
    ['keeps the price when rounding would turn an increase into a decrease', 'percent', 100, 100, 119],
    ['keeps the price when a decrease would make it zero or less', 'amount', -200, 1, 119],
  ])('%s', (_title, type, value, roundingStep, expectedPrice) => {
    expect(applyPriceRule(PRODUCT, { type, value, roundingStep })).toBe(expectedPrice);
  });

  test('ignores a target margin for a product without a cost', () => {
    expect(
      applyPriceRule({ ...PRODUCT, costPrice: 0 }, { type: 'margin', value: 2000, roundingStep: 1 }),
    ).toBe(119);
  });
});

describe('suggestSalePrice', () => {
  test('raises the price in proportion to the cost', () => {
    expect(suggestSalePrice(PRODUCT, 88, 1)).toBe(131);
  });

  test('rounds up to the step', () => {
    expect(suggestSalePrice(PRODUCT, 88, 5)).toBe(135);
  });

  test('keeps the rounding of the current price', () => {
    expect(suggestSalePrice({ salePrice: 4150, costPrice: 2407 }, 2750, 1)).toBe(4750);
  });

  test.each([80, 70])('returns null when the cost goes from 80 to %i', (newCostPrice) => {
    expect(suggestSalePrice(PRODUCT, newCostPrice, 5)).toBeNull();
  });

  test('returns null when costPrice is 0', () => {
    expect(suggestSalePrice({ ...PRODUCT, costPrice: 0 }, 88, 1)).toBeNull();
  });
});
