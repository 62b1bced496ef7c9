import { createArchiveFile } from '@/services/backup/createArchiveFile';
import { commitRestore, stageRestore, type RestoreSource } from '@/services/backup/restore';
import { openServiceContext } from '@/services/session/openServiceContext';

import type { TestPhone } from './createTestPhone';

export function createBackup({ context, dependencies }: TestPhone) {
  return createArchiveFile(context, dependencies, { staffDeviceId: null });
}

/** Closes the phone's context and returns the phone with a new one, as after an app restart. */
export async function restartPhone(phone: TestPhone): Promise<TestPhone> {
  await phone.context.database.destroy();
  const { dependencies } = phone;
  return { ...phone, context: { ...(await openServiceContext(dependencies)), clock: dependencies.clock } };
}

export async function restoreBackup(phone: TestPhone, source: RestoreSource): Promise<TestPhone> {
  const { context, dependencies } = phone;
  await commitRestore(context, dependencies, await stageRestore(context, dependencies, source));
  return restartPhone(phone);
}
