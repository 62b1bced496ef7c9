import { sql } from 'kysely';

import { copyDatabaseFile } from '@/database/copyDatabaseFile';
import type { Database } from '@/database/Database';
import { deleteDatabaseFile, getTemporaryFileName } from '@/database/databaseFiles';
import { withDatabaseFile } from '@/database/withDatabaseFile';
import { DomainError } from '@/domain/errors/DomainError';

import { createIdGenerator } from '../createIdGenerator';
import { divideProgress } from '../divideProgress';
import type { LongTaskOptions } from '../longTask';
import { createRejectionHandler } from './archive/createRejectionHandler';
import { findInconsistency } from './archive/findInconsistency';
import { loadArchive } from './archive/loadArchive';
import type { Archive } from './archive/openArchive';
import type { BackupDependencies } from './BackupDependencies';

const LOAD_CACHE_KIBIBYTES = 32_000;

/** Returns the name of the temporary file that writeFile wrote. After a failure no file remains. */
async function writeTemporaryFile(
  { sqliteDriver, clock, crypto }: BackupDependencies,
  writeFile: (fileName: string) => Promise<void>,
): Promise<string> {
  const generateId = createIdGenerator(clock, crypto);
  const fileName = getTemporaryFileName(generateId());
  try {
    await writeFile(fileName);
    return fileName;
  } catch (error) {
    await deleteDatabaseFile(sqliteDriver, fileName);
    throw error;
  }
}

async function loadAndVerifyArchive(database: Database, archive: Archive, options: LongTaskOptions) {
  const startStep = divideProgress(options, 1);
  // A write-ahead log would double the disk space that the load needs, and a crash discards the file anyway.
  await sql`pragma journal_mode = memory`.execute(database);
  await sql`pragma cache_size = ${sql.lit(-LOAD_CACHE_KIBIBYTES)}`.execute(database);
  await database.transaction().execute((transaction) => loadArchive(transaction, archive, startStep(0.9)));
  const cause = await findInconsistency(database, archive.manifest, startStep(0.1));
  if (cause !== null) throw new DomainError('backupInconsistent', { cause });
}

/** Loads archive into a temporary database, verifies it, and returns its file name. */
export function stageArchive(
  dependencies: BackupDependencies,
  archive: Archive,
  options: LongTaskOptions,
): Promise<string> {
  return writeTemporaryFile(dependencies, (fileName) =>
    withDatabaseFile(dependencies.sqliteDriver, fileName, (database) =>
      loadAndVerifyArchive(database, archive, options).catch(createRejectionHandler('backupInconsistent')),
    ),
  );
}

/** Copies sourceFileName to a temporary database and returns its file name. */
export function stageDatabaseCopy(dependencies: BackupDependencies, sourceFileName: string): Promise<string> {
  return writeTemporaryFile(dependencies, (fileName) =>
    copyDatabaseFile(dependencies.sqliteDriver, sourceFileName, fileName),
  );
}

export function stageEmptyDatabase(dependencies: BackupDependencies): Promise<string> {
  return writeTemporaryFile(dependencies, (fileName) =>
    withDatabaseFile(dependencies.sqliteDriver, fileName, async () => {}),
  );
}
