import fc from 'fast-check';

import { formatDecimalText, parseDecimalText } from './decimalText';

test.each([
  ['13,75', 1375],
  ['13.7', 1370],
  ['١٤٬٥٠٠٫٥٥', 1450055],
  ['.5', 50],
])('parses %s as %i', (text, expected) => {
  expect(parseDecimalText(text, 2)).toBe(expected);
});

test.each(['', '.', 'abc', '1.2.3', '0.005', '99999999999999999'])('rejects "%s"', (text) => {
  expect(parseDecimalText(text, 2)).toBeNull();
});

test('parses what it formats', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(4), (value, exponent) => {
      expect(parseDecimalText(formatDecimalText(value, exponent), exponent)).toBe(value);
    }),
  );
});
