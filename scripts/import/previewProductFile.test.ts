import path from 'node:path';

import expectedResults from '@test/fixtures/import/expected.json';

import { previewProductFile } from './previewProductFile';

function getFixturePath(fileName) {
  return path.join(__dirname, '../../test/fixtures/import', fileName);
}

test.each(Object.entries(expectedResults))(
  'parses %s to the products and skipped rows in expected.json',
  async (fileName, expectedResult) => {
    const { currencyCode, language, encoding = 'utf-8', products, skippedRows } = expectedResult;
    const options = ['--currency', currencyCode, '--language', language, '--encoding', encoding];

    expect(await previewProductFile([getFixturePath(fileName), ...options])).toMatchObject({
      products,
      skippedRows,
    });
  },
);

test('names the encoding option for a file that is not UTF-8', async () => {
  const result = previewProductFile([getFixturePath('turkish-excel-windows-1254.csv'), '--currency', 'TRY']);

  await expect(result).rejects.toThrow(/not UTF-8.*--encoding/);
});

test('names the row, the value and the option for an ambiguous date', async () => {
  const result = previewProductFile([getFixturePath('ambiguous-date.csv'), '--currency', 'EUR']);

  await expect(result).rejects.toThrow(/Row 2.*03\/04\/2030.*--date-order/);
});

test('applies --date-order to an ambiguous date', async () => {
  const options = ['--currency', 'EUR', '--date-order', 'monthFirst'];

  const { products } = await previewProductFile([getFixturePath('ambiguous-date.csv'), ...options]);

  expect(products).toMatchObject([{ expiryDate: '2030-03-04' }]);
});

test('rejects an unknown currency with the usage text', async () => {
  await expect(previewProductFile(['products.csv', '--currency', 'XYZ'])).rejects.toThrow(
    /--currency.*\nUsage/,
  );
});
