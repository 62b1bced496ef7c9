import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { createBackup, restartPhone, restoreBackup } from '@test/support/restoreBackup';

import { createArchiveFile } from './createArchiveFile';
import { installStaffCopy } from './installStaffCopy';
import { getRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

async function createStaffCopy() {
  const { context, dependencies } = await createTestPhone();
  const deviceId = context.generateId();
  const device = {
    id: deviceId,
    name: 'Cashier',
    drawerId: context.generateId(),
    createdAt: 0,
    isArchived: 0,
  };
  await runInTransaction(context, (transaction) => createEntities(transaction, 'device', [device]));
  return { deviceId, file: await createArchiveFile(context, dependencies, { staffDeviceId: deviceId }) };
}

async function installOnNewPhone(staffCopy) {
  const phone = await createEmptyPhone();
  await installStaffCopy(phone.context, phone.dependencies, staffCopy);
  return restartPhone(phone);
}

test('makes the phone the invited staff device', async () => {
  const staffCopy = await createStaffCopy();

  const { context } = await installOnNewPhone(staffCopy);

  expect(context.deviceId).toBe(staffCopy.deviceId);
  expect(await getRole(context)).toBe('staff');
});

test('keeps the staff role under a new device id when the stored id is missing', async () => {
  const phone = await installOnNewPhone(await createStaffCopy());
  jest.spyOn(phone.dependencies.secureStorage, 'getItem').mockResolvedValueOnce(null);

  const { context } = await restartPhone(phone);

  expect(context.deviceId).not.toBe(phone.context.deviceId);
  expect(await getRole(context)).toBe('staff');
});

test('rejects a copy that was made for another device', async () => {
  const result = installOnNewPhone({ ...(await createStaffCopy()), deviceId: 'other' });

  await expect(result).rejects.toMatchObject({ code: 'staffCopyMismatch' });
});

test("rejects an owner's backup", async () => {
  const phone = await createTestPhone();

  const result = installOnNewPhone({ file: await createBackup(phone), deviceId: phone.context.deviceId });

  await expect(result).rejects.toMatchObject({ code: 'staffCopyMismatch' });
});

test('rejects a phone that has a business', async () => {
  const { context, dependencies } = await createTestPhone();

  const result = installStaffCopy(context, dependencies, await createStaffCopy());

  await expect(result).rejects.toMatchObject({ code: 'businessAlreadyExists' });
});

test("does not restore a staff copy as an owner's backup", async () => {
  const { file } = await createStaffCopy();

  await expect(restoreBackup(await createEmptyPhone(), { file })).rejects.toMatchObject({
    code: 'backupIsStaffCopy',
  });
});
