import fc from 'fast-check';

import { encodeCsvBytes } from '@test/support/encodeCsvBytes';

import { createDecimalCell, createTrimmedDecimalCell } from './encodeCsv';
import { addTextMarker, removeTextMarker } from './textMarker';

async function encodeRow(row, decimalSeparator = '.') {
  return new TextDecoder().decode(await encodeCsvBytes([[row]], decimalSeparator)).trimEnd();
}

test('writes a byte order mark, then one line per row of every chunk', async () => {
  const bytes = await encodeCsvBytes([[['Çay'], ['أرز']], [], [['Jamón']]]);

  expect(bytes.toString()).toBe('\ufeffÇay\r\nأرز\r\nJamón\r\n');
});

test.each([
  ['.', '-1250.50,1.5,3,'],
  [',', '-1250,50;1,5;3;'],
])('writes unquoted numbers with the decimal separator %s', async (decimalSeparator, expectedLine) => {
  const row = [createDecimalCell(-125050, 2), createTrimmedDecimalCell(1500, 3), 3, null];

  expect(await encodeRow(row, decimalSeparator)).toBe(expectedLine);
});

test.each(['=1+1', '+90 555', '-2+3', '@SUM(A1)', ' =1+1'])('marks the formula %j as text', async (text) => {
  expect(await encodeRow([text])).toBe(`'${text}`);
});

test.each(['007', '8690000000012', '12E3', '100%', 'true'])(
  'marks the convertible value %s as text',
  async (text) => {
    expect(await encodeRow([text])).toBe(`'${text}`);
  },
);

test('quotes text that contains the delimiter of another region', async () => {
  expect(await encodeRow(['a;=1+1', 'a"b'])).toBe('"a;=1+1","a""b"');
});

test('removeTextMarker reverses addTextMarker', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@ 01ea\t") });

  fc.assert(fc.property(textArbitrary, (text) => removeTextMarker(addTextMarker(text)) === text));
});
