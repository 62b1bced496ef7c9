import { readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit/function';

import type { SqliteConnection, SqliteDriver } from '@/platform/SqliteDriver';

export interface ConnectionOptions {
  /** Speeds up the generation of sample data. The app's adapter prepares each statement anew. */
  cachesStatements?: boolean;
}

/** Opens real SQLite under Node. Like iOS, it binds every number as a double; it rejects booleans. */
export function openNodeSqliteConnection(
  filePath: string,
  options: ConnectionOptions = {},
): SqliteConnection {
  const database = new BetterSqlite(filePath);
  const prepareStatement = (statementText: string) => database.prepare(statementText);
  const getStatement = options.cachesStatements ? memoize(prepareStatement) : prepareStatement;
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

export function createNodeSqliteDriver(databaseDirectory: string, options?: ConnectionOptions): SqliteDriver {
  const getFilePath = (fileName: string) => path.join(databaseDirectory, fileName);
  return {
    open: async (fileName) => openNodeSqliteConnection(getFilePath(fileName), options),
    getFilePath,
    listFileNames: () => readdir(databaseDirectory),
    renameFile: (fileName, newFileName) => rename(getFilePath(fileName), getFilePath(newFileName)),
    deleteFile: (fileName) => rm(getFilePath(fileName)),
  };
}
