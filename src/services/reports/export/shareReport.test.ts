import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

import { TEST_DAY } from '@test/support/createReportContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { createTestPhone } from '@test/support/createTestPhone';
import { sellAmount, sellProduct } from '@test/support/sellProduct';

import { EXPORT_CHUNK_SIZE } from './readTableRows';
import { shareReportCsv, shareReportPdf } from './shareReport';
import { shareReportArchive } from './shareReportArchive';
import { updateBusiness } from '../../business/updateBusiness';
import { createProduct, createProducts } from '../../catalog/createProduct';
import { openShift } from '../../shifts/openShift';
import { recordCashMovement } from '../../shifts/recordCashMovement';
import { buildReport } from '../buildReport';
import { getMonthRange } from '../calendarMonths';
import { PDF_ROW_LIMIT } from '../pdf/buildPrintJob';

let phone;

beforeEach(async () => {
  phone = await createTestPhone({ isPro: true, defaultVatRateBasisPoints: 1000 });
  await openShift(phone.context, { openingFloat: 0 });
});

async function exportReport(shareReport, request, options = {}) {
  const { context, dependencies } = phone;
  const { localization = createTestLocalization() } = options;
  const report = await buildReport(context, { range: TEST_DAY, ...request }, localization);
  await shareReport(context, report, { ...options, dependencies, localization });
  return dependencies.sharing.shareFile.mock.lastCall[0];
}

async function exportCsvLines(request, options?) {
  return readFileSync(await exportReport(shareReportCsv, request, options), 'utf8')
    .trimEnd()
    .split('\r\n');
}

async function exportArchive() {
  const { context, dependencies } = phone;
  await shareReportArchive(context, getMonthRange('2027-01-01'), {
    dependencies,
    localization: createTestLocalization(),
  });
  return JSZip.loadAsync(readFileSync(dependencies.sharing.shareFile.mock.lastCall[0]), { checkCRC32: true });
}

test('names a file after the business, the report and its date, without path characters', async () => {
  await updateBusiness(phone.context, { name: '../Gül Bakkal #2' });

  const filePath = await exportReport(shareReportPdf, { reportId: 'trialBalance' });

  expect(path.basename(filePath)).toBe('Gül-Bakkal-2_Trial-balance_2027-01-15.pdf');
});

describe('CSV', () => {
  test('writes numbers without symbols or grouping, in the format of the region', async () => {
    const product = await createProduct(phone.context, {
      name: 'Peynir',
      unit: 'kg',
      salePrice: 110_000,
      costPrice: 75_000,
    });
    await sellProduct(phone.context, product, { quantity: 1500 });

    const lines = await exportCsvLines(
      { reportId: 'productSales' },
      { localization: createTestLocalization('tr') },
    );

    expect(lines).toContain('Peynir;Kategorisiz;1,5;Kilo;1650,00;1500,00;1125,00;375,00;25');
  });

  test('keeps a name that looks like a formula as text', async () => {
    await sellProduct(phone.context, await createProduct(phone.context, { name: '=1+1', salePrice: 110 }));

    expect(await exportCsvLines({ reportId: 'productSales' })).toContainEqual(
      expect.stringMatching(/^'=1\+1,/),
    );
  });

  test('omits group subtotals, so that a column sums to its total', async () => {
    await sellAmount(phone.context, 110);

    const lines = await exportCsvLines({ reportId: 'vat' });

    expect(lines.slice(-3)).toEqual([
      'Date,Rate (%),Net,VAT,Gross',
      '2027-01-15,10,1.00,0.10,1.10',
      'Total,,1.00,0.10,1.10',
    ]);
  });

  test('carries the ledger balance across chunks', async () => {
    for (let entryIndex = 0; entryIndex <= EXPORT_CHUNK_SIZE; entryIndex += 1) {
      await recordCashMovement(phone.context, { type: 'cashIn', reason: 'otherIncome', amount: 100 });
    }

    const lines = await exportCsvLines({ reportId: 'ledger', account: 'cash' });

    expect(lines.slice(-2)).toEqual([
      '2027-01-15 10:00,Cash in,Other income,1.00,,401.00',
      'Total,,,401.00,0.00,401.00',
    ]);
  });

  test('leaves no file when canceled halfway', async () => {
    await sellAmount(phone.context, 110);
    const controller = new AbortController();
    const onProgress = (completedFraction) => completedFraction >= 0.5 && controller.abort();

    const result = exportCsvLines({ reportId: 'ledger' }, { signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'operationCanceled' });
    expect(readdirSync(phone.dataDirectory).filter((fileName) => fileName.includes('.csv'))).toEqual([]);
  });
});

describe('the archive for the accountant', () => {
  test('contains each of the eight reports as CSV and PDF', async () => {
    const archive = await exportArchive();

    expect([archive.file(/\.csv$/).length, archive.file(/\.pdf$/).length]).toEqual([8, 8]);
  });

  test('values the stock at the end of its month', async () => {
    const product = await createProduct(phone.context, {
      name: 'Oil',
      costPrice: 300,
      salePrice: 400,
      quantity: 2000,
    });
    phone.context.clock.setTime(Date.parse('2027-02-03T10:00Z'));
    await sellProduct(phone.context, product);

    const archive = await exportArchive();

    expect(await archive.file('Test-shop_Stock-value_2027-01-31.csv').async('string')).toContain(
      'Value at cost,6.00',
    );
  });

  test('contains only the CSV of a report that is too long for a PDF', async () => {
    await createProducts(
      phone.context,
      Array(PDF_ROW_LIMIT).fill({ name: 'Oil', salePrice: 400, quantity: 1000 }),
    );

    const archive = await exportArchive();

    expect(archive.file(/Stock-value/).map((file) => path.extname(file.name))).toEqual(['.csv']);
  });
});
