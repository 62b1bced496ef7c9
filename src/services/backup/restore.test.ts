import { readdir } from 'node:fs/promises';

import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { createBackup, createTradingPhone, restartPhone, restoreBackup } from '@test/support/restoreBackup';
import { sellAmount } from '@test/support/sellProduct';

import { countRecords } from './archive/countRecords';
import { listLocalCopies } from './localCopies';
import { commitRestore, discardRestore, stageRestore } from './restore';
import { getIsPro } from '../license/proStatus';
import { writeLocalValue } from '../localValues';
import { getPreferences, updatePreferences } from '../session/preferences';
import { getRole, IS_STAFF_MODE_ACTIVE } from '../session/role';
import { closeShift } from '../shifts/closeShift';

/** Returns a phone with three sales, and a backup with the first two. */
async function createPhoneWithNewerSale() {
  const phone = await createTradingPhone();
  const file = await createBackup(phone);
  await sellAmount(phone.context, 500);
  return { phone, file, ...phone };
}

async function moveToNewPhone(phone) {
  return restoreBackup(await createEmptyPhone(), { file: await createBackup(phone) });
}

test('summarizes the backup and the newer sales that would be lost', async () => {
  const { context, dependencies, file } = await createPhoneWithNewerSale();

  const { summary } = await stageRestore(context, dependencies, { file });

  expect(summary).toEqual({
    businessName: 'Test shop',
    productCount: 1,
    customerCount: 1,
    saleCount: 2,
    replacedData: { businessName: 'Test shop', isSameBusiness: true, lostSaleCount: 1 },
  });
});

test('counts every sale as lost when the backup is of another business', async () => {
  const { context, dependencies } = await createTradingPhone();
  const file = await createBackup(await createTradingPhone());

  const { summary } = await stageRestore(context, dependencies, { file });

  expect(summary.replacedData).toMatchObject({ isSameBusiness: false, lostSaleCount: 2 });
});

test('makes the phone the owner under a new device id', async () => {
  const { phone, file } = await createPhoneWithNewerSale();

  const { context } = await restoreBackup(phone, { file });

  expect(context.deviceId).not.toBe(phone.context.deviceId);
  expect(await getRole(context)).toBe('owner');
});

test('takes over the drawer and the open shift', async () => {
  const { context } = await moveToNewPhone(await createTradingPhone());

  expect(await closeShift(context, { countedCash: 10119 })).toMatchObject({ expectedCash: 10119 });
});

test('keeps the preferences of the phone', async () => {
  const phone = await createEmptyPhone();
  await updatePreferences(phone.context, { language: 'tr' });

  const { context } = await restoreBackup(phone, { file: await createBackup(await createTestPhone()) });

  expect(await getPreferences(context)).toMatchObject({ language: 'tr' });
});

test('does not copy the Pro flag to another phone', async () => {
  const { context } = await moveToNewPhone(await createTestPhone({ isPro: true }));

  expect(await getIsPro(context)).toBe(false);
});

test('keeps the Pro flag when the business is the same', async () => {
  const phone = await createTestPhone({ isPro: true });

  const { context } = await restoreBackup(phone, { file: await createBackup(phone) });

  expect(await getIsPro(context)).toBe(true);
});

test('recovers the replaced sales from the safety copy', async () => {
  const { phone, file, dependencies } = await createPhoneWithNewerSale();
  const restoredPhone = await restoreBackup(phone, { file });
  const [localCopy] = await listLocalCopies(dependencies);

  const { context } = await restoreBackup(restoredPhone, { localCopy });

  expect(await countRecords(context.database)).toMatchObject({ sale: 3 });
});

test('keeps only the latest safety copy', async () => {
  const { phone, file, dataDirectory } = await createPhoneWithNewerSale();

  await restoreBackup(await restoreBackup(phone, { file }), { file });

  expect((await readdir(dataDirectory)).filter((name) => name.endsWith('.db'))).toHaveLength(2);
});

test('keeps no safety copy of a phone without a business', async () => {
  const { dependencies } = await moveToNewPhone(await createTestPhone());

  expect(await listLocalCopies(dependencies)).toEqual([]);
});

test('keeps the data and the role when the final rename fails', async () => {
  const { phone, file, dependencies } = await createPhoneWithNewerSale();
  jest.spyOn(dependencies.sqliteDriver, 'renameFile').mockRejectedValueOnce(new Error('I/O error'));

  await expect(restoreBackup(phone, { file })).rejects.toThrow('I/O error');

  const { context } = await restartPhone(phone);
  expect(await countRecords(context.database)).toMatchObject({ sale: 3 });
  expect(await getRole(context)).toBe('owner');
});

test('deletes an unconfirmed restore at the next start', async () => {
  const { phone, context, dependencies, file, dataDirectory } = await createPhoneWithNewerSale();
  const { stagedFileName } = await stageRestore(context, dependencies, { file });

  await restartPhone(phone);

  expect(await readdir(dataDirectory)).not.toContain(stagedFileName);
});

test('rejects the commit of a discarded restore', async () => {
  const { context, dependencies, file } = await createPhoneWithNewerSale();
  const stagedRestore = await stageRestore(context, dependencies, { file });

  await discardRestore(dependencies, stagedRestore);

  await expect(commitRestore(context, dependencies, stagedRestore)).rejects.toThrow(
    'Staged database not found',
  );
});

test('stops when canceled', async () => {
  const { context, dependencies, file } = await createPhoneWithNewerSale();

  const result = stageRestore(context, dependencies, { file }, { signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'operationCanceled' });
});

test('rejects the staff role', async () => {
  const { phone, file } = await createPhoneWithNewerSale();
  await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, true);

  await expect(restoreBackup(phone, { file })).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
