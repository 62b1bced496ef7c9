import { sql } from 'kysely';

import {
  getLiveFileName,
  getNextFileName,
  pruneDatabaseFiles,
  renameDatabaseFile,
} from '@/database/databaseFiles';

import type { ServiceContext } from '../ServiceContext';
import type { BackupDependencies } from './BackupDependencies';
import { stageDatabaseCopy } from './stageDatabase';

const KEPT_SNAPSHOT_COUNT = 2;

/** The free space that must remain after a snapshot, so that sales can still be written. */
const RESERVED_BYTE_COUNT = 100_000_000;

async function getDatabaseByteCount({ database }: ServiceContext): Promise<number> {
  const { byteCount } = await database
    .selectNoFrom(
      sql<number>`(select page_count * page_size from pragma_page_count, pragma_page_size)`.as('byteCount'),
    )
    .executeTakeFirstOrThrow();
  return byteCount;
}

/** Copies the live database if free space allows. An older snapshot is deleted only after the copy is complete. */
export async function takeSnapshot(context: ServiceContext, dependencies: BackupDependencies): Promise<void> {
  const { sqliteDriver, fileSystem } = dependencies;
  const requiredByteCount = (await getDatabaseByteCount(context)) + RESERVED_BYTE_COUNT;
  if ((await fileSystem.getFreeByteCount()) < requiredByteCount) return;

  const createdAt = context.clock.getTime();
  const stagedFileName = await stageDatabaseCopy(dependencies, await getLiveFileName(sqliteDriver));
  await renameDatabaseFile(
    sqliteDriver,
    stagedFileName,
    await getNextFileName(sqliteDriver, 'snapshot', createdAt),
  );
  await pruneDatabaseFiles(sqliteDriver, 'snapshot', KEPT_SNAPSHOT_COUNT);
}
