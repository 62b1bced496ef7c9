import { parseNumber } from './parseNumber';

test.each([
  ['13,75', 'amount', 'comma', 13.75],
  ['١٤٬٥٠٠٫٥٥', 'amount', 'point', 14500.55],
  ['١٤٬٥٠٠٫٥٥', 'amount', 'comma', 14500.55],
  ['1.250,50 TL', 'amount', 'comma', 1250.5],
  ['1\u00a0250,50 €', 'amount', 'comma', 1250.5],
  ['$1,250.50', 'amount', 'point', 1250.5],
  ["1'250.50 CHF", 'amount', 'point', 1250.5],
  ['\u200f3.250 د.ك.\u200f', 'amount', 'point', 3.25],
  ['.50', 'amount', 'point', 0.5],
  ['１２', 'amount', 'point', 12],
  ['1.19E+00', 'amount', 'point', 1.19],
  ['-€5', 'amount', 'point', -5],
  ['(5.00)', 'amount', 'point', -5],
  ['3,5 kg', 'quantity', 'comma', 3.5],
  ['12 adet', 'quantity', 'point', 12],
  ['%1', 'percentage', 'point', 1],
])('parses %s (%s, decimal %s)', (text, kind, decimalSeparator, expectedValue) => {
  expect(parseNumber(text, kind, decimalSeparator)).toBe(expectedValue);
});

test.each(['about 5', '~5', '5-6', '2 for 3', '1.2.3', '12,34', '5%', '5 kg', '#REF!', 'NaN', '--5'])(
  'rejects the amount %s',
  (text) => {
    expect(parseNumber(text, 'amount', 'point')).toBeNull();
  },
);

test('rejects a quantity in a unit that would need converting', () => {
  expect(parseNumber('500 g', 'quantity', 'point')).toBeNull();
});
