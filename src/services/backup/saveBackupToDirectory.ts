import { MILLISECONDS_PER_MINUTE } from '@/domain/calendarDate';
import { DomainError } from '@/domain/errors/DomainError';
import type { Clock } from '@/platform/Clock';
import type { DirectoryEntry } from '@/platform/FileSystem';

import { getBusiness } from '../business/getBusiness';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import type { BackupDependencies } from './BackupDependencies';
import { recordBackupExport } from './backupStatus';
import { writeArchiveFile } from './createArchiveFile';

const KEPT_BACKUP_COUNT = 10;

/** Returns the local time as `YYYY-MM-DD-HH-mm-ss`, which sorts as text. */
function formatFileTimestamp(clock: Clock, epochMs: number): string {
  const localTime = new Date(epochMs + clock.getUtcOffsetMinutes(epochMs) * MILLISECONDS_PER_MINUTE);
  return localTime.toISOString().slice(0, 19).replace(/[T:]/g, '-');
}

/** Never selects newFileName, even when a wrong clock makes it sort as the oldest. */
function selectExpiredBackups(entries: DirectoryEntry[], namePrefix: string, newFileName: string) {
  return entries
    .filter(({ name }) => name.startsWith(namePrefix) && name !== newFileName)
    .sort((first, second) => (first.name < second.name ? 1 : -1))
    .slice(KEPT_BACKUP_COUNT - 1);
}

/** Writes a backup into directory and deletes this business's oldest automatic backups there. */
export async function saveBackupToDirectory(
  context: ServiceContext,
  dependencies: BackupDependencies,
  directory: DirectoryEntry,
  options: LongTaskOptions,
): Promise<void> {
  const { fileSystem } = dependencies;
  const { externalStorage } = fileSystem;
  if (!externalStorage) throw new Error('saveBackupToDirectory requires fileSystem.externalStorage');

  const createdAt = context.clock.getTime();
  const namePrefix = `auto-backup-${(await getBusiness(context)).id.slice(-6)}-`;
  const fileName = `${namePrefix}${formatFileTimestamp(context.clock, createdAt)}.zip`;
  const file = await writeArchiveFile(context, dependencies, { staffDeviceId: null, fileName }, options);
  try {
    await externalStorage.copyFile(file.uri, directory.uri);
    const entries = await externalStorage.listEntries(directory.uri);
    for (const { uri } of selectExpiredBackups(entries, namePrefix, fileName))
      await fileSystem.deleteFile(uri);
  } catch (error) {
    throw new DomainError('backupDirectoryUnavailable', {
      directoryName: directory.name,
      cause: String(error),
    });
  } finally {
    await fileSystem.deleteFile(file.uri);
  }
  await recordBackupExport(context, { createdAt });
}
