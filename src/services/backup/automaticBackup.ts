import type { DirectoryEntry } from '@/platform/FileSystem';

import { getBusiness } from '../business/getBusiness';
import { readLocalValue, writeLocalValue } from '../localValues';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import type { BackupDependencies } from './BackupDependencies';
import { BACKUP_DIRECTORY } from './backupStatus';
import { saveBackupToDirectory } from './saveBackupToDirectory';
import { requireOwnerRole } from '../session/role';

/** Saves a first backup, so that a directory that cannot be written is refused at once. */
export async function enableAutomaticBackup(
  context: ServiceContext,
  dependencies: BackupDependencies,
  directory: DirectoryEntry,
  options: LongTaskOptions = {},
): Promise<void> {
  await requireOwnerRole(context);
  await saveBackupToDirectory(context, dependencies, directory, options);
  await writeLocalValue(context, BACKUP_DIRECTORY, { ...directory, hasFailed: false });
}

export async function disableAutomaticBackup(context: ServiceContext): Promise<void> {
  await requireOwnerRole(context);
  await writeLocalValue(context, BACKUP_DIRECTORY, null);
}

/** Rereads the setting, which the user may have changed while the backup ran. */
async function recordOutcome(context: ServiceContext, outcome: { hasFailed: boolean }) {
  const directory = await readLocalValue(context, BACKUP_DIRECTORY);
  if (directory) await writeLocalValue(context, BACKUP_DIRECTORY, { ...directory, ...outcome });
}

/** Runs on the owner device, also in staff mode, because the owner chose the directory. */
export async function runAutomaticBackup(
  context: ServiceContext,
  dependencies: BackupDependencies,
): Promise<void> {
  const directory = await readLocalValue(context, BACKUP_DIRECTORY);
  if (!directory || (await getBusiness(context)).ownerDeviceId !== context.deviceId) return;
  try {
    await saveBackupToDirectory(context, dependencies, directory, {});
  } catch (error) {
    await recordOutcome(context, { hasFailed: true });
    throw error;
  }
  await recordOutcome(context, { hasFailed: false });
}
