import { getBarcodeKey } from './barcode';

test.each([
  ['036000291452', '0036000291452'],
  ['036000291452', '00036000291452'],
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234565', '012345000065'],
  ['٠٣٦٠٠٠٢٩١٤٥٢', '036000291452'],
])('%s and %s have the same key', (firstCode, secondCode) => {
  expect(getBarcodeKey(firstCode)).toBe(getBarcodeKey(secondCode));
});

test('leading zeros distinguish short internal codes', () => {
  expect(getBarcodeKey('00123')).not.toBe(getBarcodeKey('123'));
});
