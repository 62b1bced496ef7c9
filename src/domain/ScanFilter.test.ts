import { range } from 'es-toolkit/math';

import { ScanFilter } from './ScanFilter';

function countScans(format, frameTimesMs) {
  const filter = new ScanFilter();
  return frameTimesMs.filter((timeMs) => filter.registerRead({ format, data: '8410000000023' }, timeMs))
    .length;
}

test('counts a code in view for two seconds once', () => {
  expect(countScans('ean13', range(0, 2000, 33))).toBe(1);
});

test('counts a code again after it has left the view', () => {
  expect(countScans('ean13', [0, 33, 1100, 1133])).toBe(2);
});

test('requires two equal reads of a format without a check digit', () => {
  expect([countScans('itf14', [0]), countScans('itf14', [0, 33])]).toEqual([0, 1]);
});
