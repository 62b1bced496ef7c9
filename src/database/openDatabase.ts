import { Kysely, sql } from 'kysely';
import { GenericSqliteDialect } from 'kysely-generic-sqlite';

import { DomainError, hasErrorCode } from '@/domain/errors/DomainError';
import type { SqliteConnection } from '@/platform/SqliteDriver';

import type { Database } from './Database';
import { installDerivationTrigger } from './derivedTables';
import { migrateDatabase } from './migrateDatabase';

export interface DatabaseOptions {
  /** Called when a statement finds the file corrupt, before that statement rejects. */
  onCorruption?: (error: DomainError) => void;
}

/** expo-sqlite reports SQLite's result code only as message text. */
function classifySqliteError(error: unknown): unknown {
  const message = String(error);
  if (/database or disk is full/.test(message)) return new DomainError('storageFull', { message });
  if (/disk image is malformed|malformed database schema|not a database/.test(message)) {
    return new DomainError('databaseCorrupt', { message });
  }
  return error;
}

async function executeStatement(
  connection: SqliteConnection,
  statement: string,
  parameters: readonly unknown[],
  { onCorruption }: DatabaseOptions,
) {
  // On a full disk SQLite rolls back by itself. A second rollback would fail and hide the cause.
  if (statement === 'rollback' && !(await connection.isInTransaction())) return { rows: [] };
  try {
    return { rows: await connection.query(statement, parameters) };
  } catch (error) {
    const classifiedError = classifySqliteError(error);
    if (hasErrorCode(classifiedError, 'databaseCorrupt')) onCorruption?.(classifiedError);
    throw classifiedError;
  }
}

/** Configures and migrates connection. On failure it closes the connection and deletes nothing. */
export async function openDatabase(
  connection: SqliteConnection,
  options: DatabaseOptions = {},
): Promise<Database> {
  const database: Database = new Kysely({
    dialect: new GenericSqliteDialect(() => ({
      db: connection,
      query: (_isSelect, statement, parameters = []) =>
        executeStatement(connection, statement, parameters, options),
      close: () => connection.close(),
    })),
  });
  try {
    await sql`pragma journal_mode = wal`.execute(database);
    await sql`pragma synchronous = full`.execute(database);
    // 16 MB holds a catalog of 30,000 products, which search and the stock filters scan. The default is 2 MB.
    await sql`pragma cache_size = -16000`.execute(database);
    await sql`pragma foreign_keys = on`.execute(database);
    await migrateDatabase(database);
    await installDerivationTrigger(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
