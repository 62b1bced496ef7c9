import { corruptDatabase } from '@test/support/corruptDatabase';
import { createTestPhone } from '@test/support/createTestPhone';
import { createTradingPhone, restartPhone, restoreBackup } from '@test/support/restoreBackup';

import { writeLocalValue } from '../localValues';
import { listLocalCopies } from './localCopies';
import { takeSnapshot } from './takeSnapshot';
import { getRole, IS_STAFF_MODE_ACTIVE } from '../session/role';

test('keeps the last two snapshots, also when the clock is set back', async () => {
  const { context, dependencies } = await createTestPhone();

  for (const epochMs of [3000, 2000, 1000]) {
    context.clock.setTime(epochMs);
    await takeSnapshot(context, dependencies);
  }

  expect(await listLocalCopies(dependencies)).toMatchObject([{ savedAt: 2000 }, { savedAt: 1000 }]);
});

test('takes no snapshot when storage is low', async () => {
  const { context, dependencies } = await createTestPhone();
  jest.spyOn(dependencies.fileSystem, 'getFreeByteCount').mockResolvedValue(100_000_000);

  await takeSnapshot(context, dependencies);

  expect(await listLocalCopies(dependencies)).toEqual([]);
});

test('does not replace a snapshot with a copy of a corrupt database', async () => {
  const phone = await createTradingPhone();
  await takeSnapshot(phone.context, phone.dependencies);
  const expectedCopies = await listLocalCopies(phone.dependencies);
  await corruptDatabase(phone, 'saleLine');
  const { context, dependencies } = await restartPhone(phone);

  await expect(takeSnapshot(context, dependencies)).rejects.toMatchObject({ code: 'databaseCorrupt' });

  expect(await listLocalCopies(dependencies)).toEqual(expectedCopies);
});

test('a snapshot taken in staff mode restores with the owner role', async () => {
  const phone = await createTradingPhone();
  await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, true);
  await takeSnapshot(phone.context, phone.dependencies);
  await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, false);
  const [localCopy] = await listLocalCopies(phone.dependencies);

  const { context } = await restoreBackup(phone, { localCopy });

  expect(await getRole(context)).toBe('owner');
});
