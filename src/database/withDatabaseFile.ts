import type { SqliteDriver } from '@/platform/SqliteDriver';

import type { Database } from './Database';
import { openDatabase } from './openDatabase';

/** Runs callback on a connection of its own to fileName, and closes the connection. */
export async function withDatabaseFile<Result>(
  driver: SqliteDriver,
  fileName: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(await driver.open(fileName));
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}
