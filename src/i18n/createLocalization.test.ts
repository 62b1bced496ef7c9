import { flattenObject } from 'es-toolkit/object';

import { createTestLocalization } from '@test/support/createTestLocalization';

import { messages as ar } from './ar/messages';
import { messages as en } from './en/messages';
import { messages as es } from './es/messages';
import { messages as tr } from './tr/messages';

/** Returns `key:parameter` for every parameter but count, which a plural form may spell out. */
function listParameters(messages) {
  const entries = Object.entries(flattenObject(messages)).filter(([, text]) => typeof text === 'string');
  const parameters = entries.flatMap(([key, text]) =>
    (text.match(/{{(?!count\b).*?}}/g) ?? []).map((parameter) => `${key.replace(/_\w+$/, '')}:${parameter}`),
  );
  return [...new Set(parameters)].sort();
}

test.each([
  ['en', 'EUR', -123456, '−€1,234.56'],
  ['tr', 'TRY', 123456789, '₺1.234.567,89'],
  ['es', 'EUR', 1373, '13,73\u00a0€'],
  ['es', 'CLP', 1500, '$1.500'],
  ['en', 'IQD', 1500, 'IQD\u00a01.500'],
  ['ar', 'KWD', 3250, '\u20663.250\u2069\u00a0د.ك'],
])('formats money in %s and %s', (language, currencyCode, amount, expected) => {
  expect(createTestLocalization(language, currencyCode).formatMoney(amount)).toBe(expected);
});

test.each([
  [1, 'صنف واحد'],
  [2, 'صنفان'],
  [3, '3 أصناف'],
  [11, '11 صنفًا'],
  [100, '100 صنف'],
])('selects the Arabic plural of %i', (count, expected) => {
  expect(createTestLocalization('ar').t('common.itemCount', { count })).toBe(expected);
});

test('formats an Arabic date in the Gregorian calendar with ASCII digits', () => {
  expect(createTestLocalization('ar').formatDate('2027-02-01')).toBe('1 فبراير 2027');
});

test('does not interpret user text in a parameter', () => {
  const productName = '<b>$t(common.save)</b> {{count}}';

  expect(createTestLocalization().t('errors.barcodeInUse', { productName })).toBe(
    `Barcode already used by ${productName}`,
  );
});

test.each(Object.entries({ tr, es, ar }))(
  '%s messages use the same parameters as English',
  (_language, messages) => {
    expect(listParameters(messages)).toEqual(listParameters(en));
  },
);
