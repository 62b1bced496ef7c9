import { deleteDatabaseFile, getLiveFileName } from '@/database/databaseFiles';
import { createTradingPhone, restartPhone } from '@test/support/restoreBackup';

import { getRole } from './role';
import { findOpenShift, getDrawer } from '../shifts/currentShift';

async function restartWithStoredId(phone, storedDeviceId) {
  jest.spyOn(phone.dependencies.secureStorage, 'getItem').mockResolvedValueOnce(storedDeviceId);
  return restartPhone(phone);
}

test('keeps the device id across a restart', async () => {
  const phone = await createTradingPhone();

  const { context } = await restartPhone(phone);

  expect(context.deviceId).toBe(phone.context.deviceId);
});

test.each([null, 'id of an earlier installation'])(
  'stays the owner under a new id when the stored id is %p',
  async (storedDeviceId) => {
    const phone = await createTradingPhone();

    const { context } = await restartWithStoredId(phone, storedDeviceId);

    expect([phone.context.deviceId, storedDeviceId]).not.toContain(context.deviceId);
    expect(await getRole(context)).toBe('owner');
  },
);

test('keeps the open shift when the stored id is missing', async () => {
  const { context } = await restartWithStoredId(await createTradingPhone(), null);

  expect(await findOpenShift(context)).toMatchObject({ openingFloat: 10000 });
});

test('gives the source device a new drawer', async () => {
  const phone = await createTradingPhone();

  const { context } = await restartWithStoredId(phone, null);

  expect(await getDrawer({ ...context, deviceId: phone.context.deviceId })).toMatchObject({
    balance: 0,
    shiftCount: 0,
  });
});

test('does not reuse the stored id after a reinstall', async () => {
  const phone = await createTradingPhone();
  const { sqliteDriver } = phone.dependencies;
  await phone.context.database.destroy();
  await deleteDatabaseFile(sqliteDriver, await getLiveFileName(sqliteDriver));

  const { context } = await restartPhone(phone);

  expect(context.deviceId).not.toBe(phone.context.deviceId);
});
