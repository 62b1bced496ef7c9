import { range } from 'es-toolkit/math';

import { TEST_DAY } from '@test/support/createReportContext';
import { createTestContext } from '@test/support/createTestContext';
import { createTestLocalization } from '@test/support/createTestLocalization';

import { buildPrintJob, PDF_ROW_LIMIT } from './buildPrintJob';

function createRows(rowCount) {
  return range(rowCount).map((rowIndex) => ({ productName: `Product ${rowIndex}`, amount: 100 }));
}

async function buildHtml(rows, { isPro = true, language = 'en' } = {}) {
  const report = {
    title: 'Test report',
    range: TEST_DAY,
    keyFigures: { columns: ['amount'], row: { amount: 100 } },
    notices: [],
    tables: [{ title: 'Test table', labelColumns: ['productName'], figureColumns: ['amount'], rows }],
  };
  const context = await createTestContext({ isPro });
  return (await buildPrintJob(context, report, createTestLocalization(language))).html;
}

test('numbers every page', async () => {
  const html = await buildHtml(createRows(100));

  expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
});

test.each(['Test shop', '15 Jan 2027', 'Product'])(
  'repeats the header text "%s" on each of three pages',
  async (text) => {
    const html = await buildHtml(createRows(100));

    expect(html.match(new RegExp(`>${text}<`, 'g'))).toHaveLength(3);
  },
);

test('prints every row once and in order', async () => {
  const rows = createRows(100);

  expect((await buildHtml(rows)).match(/Product \d+/g)).toEqual(rows.map((row) => row.productName));
});

test('watermarks each of three pages on the free tier', async () => {
  expect((await buildHtml(createRows(100), { isPro: false })).match(/Free version/g)).toHaveLength(3);
});

test('has no watermark with Pro', async () => {
  expect(await buildHtml(createRows(1))).not.toContain('Free version');
});

test('escapes markup in a name', async () => {
  expect(await buildHtml([{ productName: '<b>x</b>' }])).toContain('&lt;b&gt;x&lt;/b&gt;');
});

test('lays out Arabic from right to left', async () => {
  expect(await buildHtml(createRows(1), { language: 'ar' })).toContain('<html lang="ar" dir="rtl">');
});

test('rejects more rows than the limit', async () => {
  await expect(buildHtml(createRows(PDF_ROW_LIMIT + 1))).rejects.toMatchObject({
    code: 'pdfRowLimitExceeded',
  });
});
