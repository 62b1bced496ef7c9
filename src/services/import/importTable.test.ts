import { range } from 'es-toolkit/math';

import { createTestContext } from '@test/support/createTestContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { encodeCsvBytes } from '@test/support/encodeCsvBytes';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { createImportRequest, importFile, readFileContent } from '@test/support/importFile';

import { buildSkippedRowsCsv } from './buildSkippedRowsCsv';
import { importTable } from './importTable';
import { listProducts } from '../catalog/listProducts';
import { verifyIntegrity } from '../ledger/verifyIntegrity';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';

const OPENING_STOCK_CSV = 'name,cost,price,quantity\nMilk,0.80,1.19,12\nOlives,4.00,7.50,-1.25';

function createProductCsv(rowCount) {
  return ['name,price,quantity', ...range(rowCount).map((index) => `Product ${index},1.50,3`)].join('\n');
}

async function listImportStatements(rowCount) {
  const context = await createTestContext({ isPro: true });
  context.executedStatements.length = 0;
  await importFile(context, createProductCsv(rowCount));
  return context.executedStatements;
}

/** Imports 102 rows on the free tier. The last row matches the only existing product. */
async function importPastProductLimit() {
  const context = await createTestContext();
  await importFile(context, 'name,price\nProduct 101,1');
  return importFile(context, createProductCsv(102));
}

test('posts imported stock against opening equity', async () => {
  const context = await createTestContext();

  await importFile(context, OPENING_STOCK_CSV);

  expect(await getAccountBalances(context)).toEqual({ inventory: 460, openingEquity: -460 });
});

test('keeps every invariant after importing stock', async () => {
  const context = await createTestContext();

  await importFile(context, OPENING_STOCK_CSV);

  expect(await verifyIntegrity(context)).toEqual([]);
});

test('imports 1,000 rows with one commit', async () => {
  const statements = await listImportStatements(1000);

  expect(statements.filter((statement) => statement === 'commit')).toHaveLength(1);
});

test('imports 1,000 rows with fewer than 100 statements', async () => {
  const statements = await listImportStatements(1000);

  expect(statements.length).toBeLessThan(100);
});

test('a cancellation rolls back the rows already saved', async () => {
  const context = await createTestContext({ isPro: true });
  const controller = new AbortController();
  const request = await createImportRequest(createProductCsv(600));

  const result = importTable(context, request, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'operationCanceled' });
  expect((await listProducts(context, {})).rows).toEqual([]);
});

test('the free tier skips new products past its limit', async () => {
  expect(await importPastProductLimit()).toMatchObject({
    createdCount: 99,
    skippedRows: [
      { rowNumber: 101, reason: 'productLimitReached' },
      { rowNumber: 102, reason: 'productLimitReached' },
    ],
  });
});

test('the free tier updates an existing product after reaching its limit', async () => {
  expect(await importPastProductLimit()).toMatchObject({ updatedCount: 1 });
});

test('rejects a file with an unanswered question', async () => {
  const result = importFile(await createTestContext(), 'name,price\nTea,1.250');

  await expect(result).rejects.toMatchObject({ code: 'importAnswerRequired' });
});

test('rejects a file without a key column', async () => {
  const result = importFile(await createTestContext(), 'Tea,1.25');

  await expect(result).rejects.toMatchObject({ code: 'importKeyColumnMissing' });
});

test('rejects the staff role', async () => {
  const context = await createTestContext();
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);

  const result = importFile(context, 'name,debt\nCustomer A,5', { entity: 'customers' });

  await expect(result).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test('the file of skipped rows has the reason and the name that a variant row inherits', async () => {
  const request = await createImportRequest('Name,Option 1 value,Price\nWater,Small,0.50\n,Large,');
  const { skippedRows } = await importTable(await createTestContext(), request);

  const bytes = await encodeCsvBytes([buildSkippedRowsCsv(request, skippedRows, createTestLocalization().t)]);

  expect((await readFileContent(bytes)).table).toEqual([
    ['Row', 'Problem', 'Name', 'Option 1 value', 'Price'],
    ['3', 'price missing', 'Water', 'Large', ''],
  ]);
});
