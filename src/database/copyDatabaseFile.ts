import { sql } from 'kysely';

import type { SqliteDriver } from '@/platform/SqliteDriver';

import { withDatabaseFile } from './withDatabaseFile';

/** Writes a consistent copy without blocking writers. It reads every table, so it fails on a corrupt one. */
export async function copyDatabaseFile(
  driver: SqliteDriver,
  sourceFileName: string,
  outputFileName: string,
): Promise<void> {
  await withDatabaseFile(driver, sourceFileName, (database) =>
    sql`vacuum into ${driver.getFilePath(outputFileName)}`.execute(database),
  );
}
