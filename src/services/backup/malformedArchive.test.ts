import { readdir, readFile } from 'node:fs/promises';

import fc from 'fast-check';
import JSZip from 'jszip';

import { editBackup, editBackupRows, replaceContent, unzipBackup } from '@test/support/editBackup';
import { createBackup, createTradingPhone } from '@test/support/restoreBackup';

import { stageRestore } from './restore';

const BACKUP_ERROR = { name: 'DomainError', code: expect.stringMatching(/^backup/) };

let phone;
let backup;

beforeAll(async () => {
  phone = await createTradingPhone();
  backup = await createBackup(phone);
});

const stageFile = (file) => stageRestore(phone.context, phone.dependencies, { file });
const editManifest = (patch) => editBackup(backup, (_, manifest) => Object.assign(manifest, patch));

test.each([
  ['an empty file', 'backupUnrecognized', () => replaceContent(backup, new Uint8Array())],
  ['a text file', 'backupUnrecognized', () => replaceContent(backup, Buffer.from('name,price'))],
  [
    'a zip without a manifest',
    'backupUnrecognized',
    async () =>
      replaceContent(backup, await new JSZip().file('a.txt', 'a').generateAsync({ type: 'uint8array' })),
  ],
  ['a manifest of another format', 'backupUnrecognized', () => editManifest({ format: 'other' })],
  ['a newer schema', 'backupTooNew', () => editManifest({ schemaVersion: 999, tables: null })],
  [
    'a truncated zip',
    'backupDamaged',
    async () => replaceContent(backup, (await readFile(backup.uri)).subarray(0, -100)),
  ],
  ['a missing table file', 'backupDamaged', () => editBackup(backup, (zip) => zip.remove('sale.json'))],
  [
    'a hash mismatch',
    'backupDamaged',
    () => editBackup(backup, (_, { tables }) => (tables.sale.files[0].sha256 = '0')),
  ],
  ['a file above the size limit', 'backupTooLarge', () => ({ ...backup, byteCount: 1_000_000_001 })],
  [
    'a declared size above the limit',
    'backupInflatesTooFar',
    () => editBackup(backup, (_, { tables }) => (tables.sale.files[0].byteCount = 5e9)),
  ],
  [
    'an undeclared size above the limit',
    'backupInflatesTooFar',
    () => editBackup(backup, (zip) => zip.file('sale.json', new Uint8Array(16_000_001))),
  ],
])('rejects %s with %s', async (_description, code, createFile) => {
  await expect(stageFile(await createFile())).rejects.toMatchObject({ code });
});

test.each([
  ['ledgerEntry', { debit: 1 }, /Unbalanced document/],
  ['ledgerEntry', { account: 'other' }, /Invalid value: table=ledgerEntry/],
  ['saleLine', { productId: 99 }, /FOREIGN KEY/],
  ['saleLine', { quantity: 'many' }, /cannot store TEXT/],
  ['sale', { total: 1 }, /Sale total differs/],
  ['document', { businessDate: '2027-02-30' }, /Invalid value: table=document/],
  ['document', { occurredAt: 9e15 }, /Invalid value: table=document/],
  ['document', { shiftId: 'other' }, /Unknown shiftId/],
  ['partyTransaction', { partyId: 'other' }, /Unknown partyId/],
  ['stockMovement', { valueDelta: 1 }, /Unreconciled account: account=inventory/],
  ['business', { currencyCode: 'ZZZ' }, /ValiError/],
  ['changeLog', { sequenceNumber: 999 }, /Change log has a gap/],
  ['changeLog', { patch: '[]' }, /Malformed patch/],
])('rejects a %s row with %j', async (table, patch, causePattern) => {
  const file = await editBackupRows(backup, table, ([row]) => Object.assign(row, patch));

  await expect(stageFile(file)).rejects.toMatchObject({
    code: 'backupInconsistent',
    parameters: { cause: expect.stringMatching(causePattern) },
  });
});

test('rejects a document that has no change log entry', async () => {
  const file = await editBackupRows(backup, 'changeLog', (rows) => rows.pop());

  await expect(stageFile(file)).rejects.toThrow(/without exactly one change log entry/);
});

test('leaves no file after a rejection', async () => {
  const file = await editBackupRows(backup, 'ledgerEntry', (rows) => rows.pop());
  const expectedFileNames = await readdir(phone.dataDirectory);

  await expect(stageFile(file)).rejects.toMatchObject(BACKUP_ERROR);

  expect(await readdir(phone.dataDirectory)).toEqual(expectedFileNames);
});

test('rejects an archive that is truncated at any offset', async () => {
  const bytes = await readFile(backup.uri);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
      const file = await replaceContent(backup, bytes.subarray(0, byteCount));
      await expect(stageFile(file)).rejects.toMatchObject(BACKUP_ERROR);
    }),
  );
});

test('rejects an archive with any changed byte, or reads the same data from it', async () => {
  const bytes = new Uint8Array(await readFile(backup.uri));
  const { summary } = await stageFile(backup);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (offset, value) => {
      const file = await replaceContent(backup, bytes.with(offset, value));
      const outcome = await stageFile(file).catch((error) => error);
      expect(outcome).toMatchObject('summary' in outcome ? { summary } : BACKUP_ERROR);
    }),
  );
});

test('throws only backup errors for any JSON value in any column', async () => {
  const { manifest } = await unzipBackup(backup);
  const cells = Object.entries(manifest.tables)
    .filter(([, { recordCount }]) => recordCount > 0)
    .flatMap(([table, { columns }]) => columns.map((column) => ({ table, column })));

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...cells), fc.jsonValue(), async ({ table, column }, value) => {
      const file = await editBackupRows(backup, table, ([row]) => (row[column] = value));
      const outcome = await stageFile(file).catch((error) => error);
      expect(outcome).toMatchObject('summary' in outcome ? { summary: { saleCount: 2 } } : BACKUP_ERROR);
    }),
    { numRuns: 30 },
  );
});
