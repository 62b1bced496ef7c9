import { sum } from 'es-toolkit/math';
import fc from 'fast-check';

import { allocateAmount, roundToStep, scaleAmount } from './money';
import { multiplyByQuantity } from './quantity';

test.each([
  [5, 3],
  [-5, -3],
  [1, 1],
  [0, 0],
])('rounds half of %i away from zero to %i', (amount, expected) => {
  expect(scaleAmount(amount, 1, 2)).toBe(expected);
});

test('keeps precision when the intermediate product exceeds 2^53', () => {
  expect(scaleAmount(9_007_199_254_740_991, 999_999_937, 999_999_937)).toBe(9_007_199_254_740_991);
});

test('prices 1.005 kg at 389.00 as 390.95', () => {
  expect(multiplyByQuantity(38900, 1005)).toBe(39095);
});

test('prices 3 units at KWD 1.255 as 3765 minor units', () => {
  expect(multiplyByQuantity(1255, 3000)).toBe(3765);
});

test('rounds 165.30 to a step of 0.50', () => {
  expect(roundToStep(16530, 50)).toBe(16550);
});

test('allocates the remainder to the largest fractional shares', () => {
  expect(allocateAmount(10, [1, 2, 4])).toEqual([1, 3, 6]);
});

test('allocated shares sum to the amount', () => {
  fc.assert(
    fc.property(fc.integer(), fc.array(fc.integer({ min: 1 }), { minLength: 1 }), (amount, weights) => {
      expect(sum(allocateAmount(amount, weights))).toBe(amount);
    }),
  );
});
