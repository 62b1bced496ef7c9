import { calculateMargin } from './margin';

test('measures the margin on the price net of VAT', () => {
  expect(calculateMargin({ salePrice: 1100, costPrice: 750, vatRateBasisPoints: 1000 })).toEqual({
    profit: 250,
    marginBasisPoints: 2500,
  });
});

test('returns a negative margin below cost', () => {
  expect(calculateMargin({ salePrice: 100, costPrice: 120, vatRateBasisPoints: 0 })).toEqual({
    profit: -20,
    marginBasisPoints: -2000,
  });
});

test.each([
  { salePrice: 0, costPrice: 50 },
  { salePrice: 100, costPrice: 0 },
])('returns null for %o', (prices) => {
  expect(calculateMargin({ ...prices, vatRateBasisPoints: 0 })).toBeNull();
});
