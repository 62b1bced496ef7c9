import { readdir, stat } from 'node:fs/promises';

import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { unzipBackup } from '@test/support/editBackup';
import { createBackup, createTradingPhone, restoreBackup } from '@test/support/restoreBackup';
import { sellAmount } from '@test/support/sellProduct';

import { ARCHIVE_TABLES } from './archive/archiveTables';
import { countRecords } from './archive/countRecords';
import { createArchiveFile } from './createArchiveFile';
import { stageRestore } from './restore';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

const OWNER_BACKUP = { staffDeviceId: null };

/** Returns a backup whose 3,000 suppliers exceed the size limit of one table file. */
async function createLargeBackup() {
  const phone = await createTestPhone();
  const suppliers = Array.from({ length: 3000 }, (_, index) => ({
    id: phone.context.generateId(),
    name: `Supplier ${index}`,
    phone: '',
    note: 'ş'.repeat(250),
    isArchived: 0,
  }));
  await runInTransaction(phone.context, (transaction) => createEntities(transaction, 'supplier', suppliers));
  return createBackup(phone);
}

test('writes one JSON file per table, then the manifest', async () => {
  const { zip } = await unzipBackup(await createBackup(await createTradingPhone()));

  expect(Object.keys(zip.files)).toEqual([
    ...ARCHIVE_TABLES.map((table) => `${table}.json`),
    'manifest.json',
  ]);
});

test('omits derived and device-local tables', async () => {
  const { zip } = await unzipBackup(await createBackup(await createTradingPhone()));

  expect(zip.file(/stockLevel|localValue/)).toEqual([]);
});

test('writes one row per line', async () => {
  const { zip } = await unzipBackup(await createBackup(await createTradingPhone()));

  expect(await zip.file('salePayment.json').async('text')).toBe(
    '[\n[3,1,"cash",119,null],\n[4,1,"credit",119,null]\n]',
  );
});

test('returns the size of the file', async () => {
  const file = await createBackup(await createTestPhone());

  expect(file.byteCount).toBe((await stat(file.uri)).size);
});

test('splits a large table into several files', async () => {
  const { manifest } = await unzipBackup(await createLargeBackup());

  expect(manifest.tables.supplier.files.map(({ name }) => name)).toEqual([
    'supplier.json',
    'supplier.2.json',
  ]);
});

test('restores every row of a table that is split into several files', async () => {
  const { context } = await restoreBackup(await createEmptyPhone(), { file: await createLargeBackup() });

  expect(await countRecords(context.database)).toMatchObject({ supplier: 3000 });
});

test('excludes a sale that commits while the backup runs', async () => {
  const { context, dependencies } = await createTradingPhone();
  const computeSha256 = jest.fn(dependencies.crypto.computeSha256).mockImplementationOnce(async (bytes) => {
    await sellAmount(context, 500);
    return dependencies.crypto.computeSha256(bytes);
  });

  const crypto = { ...dependencies.crypto, computeSha256 };
  const file = await createArchiveFile(context, { ...dependencies, crypto }, OWNER_BACKUP);

  const { summary } = await stageRestore(context, dependencies, { file });
  expect(summary).toMatchObject({ saleCount: 2, replacedData: { lostSaleCount: 1 } });
});

test('reports progress that ascends to 1', async () => {
  const { context, dependencies } = await createTradingPhone();
  const fractions = [];

  await createArchiveFile(context, dependencies, OWNER_BACKUP, {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('leaves no file when canceled', async () => {
  const { context, dependencies, dataDirectory } = await createTradingPhone();

  const result = createArchiveFile(context, dependencies, OWNER_BACKUP, { signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'operationCanceled' });
  expect(await readdir(dataDirectory)).not.toContainEqual(expect.stringContaining('.zip'));
});

test('rejects the staff role', async () => {
  const phone = await createTestPhone();
  await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, true);

  await expect(createBackup(phone)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
