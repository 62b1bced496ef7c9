import { getLiveFileName } from '@/database/databaseFiles';
import { withDatabaseFile } from '@/database/withDatabaseFile';
import type { PickedFile } from '@/platform/DocumentPicker';

import { getCurrentDate } from '../getCurrentDate';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { buildArchive } from './archive/buildArchive';
import type { BackupDependencies } from './BackupDependencies';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

interface ArchiveInput {
  /** The invited phone that a staff copy is for; null for an owner's backup. */
  staffDeviceId: string | null;
}

/** Checks no role. It reads on a connection of its own, so sales continue while it runs. */
export async function writeArchiveFile(
  context: ServiceContext,
  { sqliteDriver, fileSystem, crypto }: BackupDependencies,
  { staffDeviceId, fileName }: ArchiveInput & { fileName: string },
  options: LongTaskOptions,
): Promise<PickedFile> {
  let byteCount = 0;
  async function* countBytes(chunks: AsyncIterable<Uint8Array>) {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      yield chunk;
    }
  }

  const uri = await withDatabaseFile(sqliteDriver, await getLiveFileName(sqliteDriver), (database) =>
    runInTransaction({ ...context, database }, (transaction) => {
      const chunks = buildArchive(transaction, { crypto, staffDeviceId }, options);
      return fileSystem.writeCacheFile(fileName, countBytes(chunks));
    }),
  );
  return { uri, name: fileName, byteCount };
}

/** Writes an owner's backup or a staff copy to the cache directory. */
export async function createArchiveFile(
  context: ServiceContext,
  dependencies: BackupDependencies,
  { staffDeviceId }: ArchiveInput,
  options: LongTaskOptions = {},
): Promise<PickedFile> {
  await requireOwnerRole(context);
  const fileName = `${staffDeviceId === null ? 'shop-backup' : 'staff-copy'}-${getCurrentDate(context.clock)}.zip`;
  return writeArchiveFile(context, dependencies, { staffDeviceId, fileName }, options);
}
