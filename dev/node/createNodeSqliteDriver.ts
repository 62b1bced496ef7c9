import { readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit/function';

import type { SqliteConnection, SqliteDriver } from '@/platform/SqliteDriver';

/** Opens real SQLite under Node. Like iOS, it binds every number as a double; it rejects booleans. */
export function openNodeSqliteConnection(filePath: string): SqliteConnection {
  const database = new BetterSqlite(filePath);
  // Like the app's adapter, it reuses prepared statements.
  const getStatement = memoize((statementText: string) => database.prepare(statementText));
  return {
    async query(statementText, parameters) {
      const statement = getStatement(statementText);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    isInTransaction: async () => database.inTransaction,
    close: async () => void database.close(),
  };
}

export function createNodeSqliteDriver(databaseDirectory: string): SqliteDriver {
  const getFilePath = (fileName: string) => path.join(databaseDirectory, fileName);
  return {
    open: async (fileName) => openNodeSqliteConnection(getFilePath(fileName)),
    getFilePath,
    listFileNames: () => readdir(databaseDirectory),
    renameFile: (fileName, newFileName) => rename(getFilePath(fileName), getFilePath(newFileName)),
    deleteFile: (fileName) => rm(getFilePath(fileName)),
  };
}
