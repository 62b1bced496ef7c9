import { applyKeypadKey } from './keypadText';

function typeKeys(keys) {
  return [...keys].reduce(
    (text, key) => applyKeypadKey(text, key, { exponent: 2, maximumValue: 999_999_999 }),
    '',
  );
}

test.each([
  ['adds a zero before a leading separator', '.5', '0.5'],
  ['drops leading zeros', '007', '7'],
  ['ignores a second separator', '1.2.3', '1.23'],
  ['ignores digits past the exponent', '1.239', '1.23'],
  ['ignores digits past the maximum', '8410000000023', '8410000'],
])('%s', (_title, keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});
