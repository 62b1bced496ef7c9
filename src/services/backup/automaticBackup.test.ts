import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { createNodeFileSystem } from '@dev/node/createNodeFileSystem';
import { createTestPhone } from '@test/support/createTestPhone';

import { disableAutomaticBackup, enableAutomaticBackup, runAutomaticBackup } from './automaticBackup';
import { getBackupStatus } from './backupStatus';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';

/** Returns a phone one day after automatic backups were enabled. */
async function createPhoneWithDirectory() {
  const phone = await createTestPhone();
  const directory = { uri: path.join(phone.dataDirectory, 'Backups'), name: 'Backups' };
  await mkdir(directory.uri);
  phone.dependencies.fileSystem = createNodeFileSystem(phone.dataDirectory, directory.uri);
  await enableAutomaticBackup(phone.context, phone.dependencies, directory);
  phone.context.clock.advanceTime(MILLISECONDS_PER_DAY);
  return { ...phone, directory };
}

test('saves a first backup when enabled', async () => {
  const { directory } = await createPhoneWithDirectory();

  expect(await readdir(directory.uri)).toEqual([
    expect.stringMatching(/^auto-backup-\w{6}-2027-01-15-10-00-00\.zip$/),
  ]);
});

test('updates exportedAt', async () => {
  const { context, dependencies } = await createPhoneWithDirectory();

  await runAutomaticBackup(context, dependencies);

  expect(await getBackupStatus(context)).toMatchObject({ exportedAt: context.clock.getTime() });
});

test('deletes only its own backups beyond the last ten', async () => {
  const { context, dependencies, directory } = await createPhoneWithDirectory();
  const [oldestFileName] = await readdir(directory.uri);
  await writeFile(path.join(directory.uri, 'accounts.zip'), '');

  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    await runAutomaticBackup(context, dependencies);
    context.clock.advanceTime(MILLISECONDS_PER_DAY);
  }

  const fileNames = await readdir(directory.uri);
  expect(fileNames).toHaveLength(11);
  expect(fileNames).not.toContain(oldestFileName);
});

test('records a failure when the directory does not exist', async () => {
  const { context, dependencies, directory } = await createPhoneWithDirectory();
  await rm(directory.uri, { recursive: true });

  await expect(runAutomaticBackup(context, dependencies)).rejects.toMatchObject({
    code: 'backupDirectoryUnavailable',
  });

  expect(await getBackupStatus(context)).toMatchObject({
    elapsedDayCount: 1,
    directory: { hasFailed: true },
  });
});

test("runs while the owner's phone is in staff mode", async () => {
  const { context, dependencies, directory } = await createPhoneWithDirectory();
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);

  await runAutomaticBackup(context, dependencies);

  expect(await readdir(directory.uri)).toHaveLength(2);
});

test('does not run on a phone that is no longer the owner device', async () => {
  const { context, dependencies, directory } = await createPhoneWithDirectory();

  await runAutomaticBackup({ ...context, deviceId: context.generateId() }, dependencies);

  expect(await readdir(directory.uri)).toHaveLength(1);
});

test('does not run once disabled', async () => {
  const { context, dependencies, directory } = await createPhoneWithDirectory();
  await disableAutomaticBackup(context);

  await runAutomaticBackup(context, dependencies);

  expect(await readdir(directory.uri)).toHaveLength(1);
});
