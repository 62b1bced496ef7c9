import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqliteDriver } from '../SqliteDriver';

/** defaultDatabaseDirectory is a plain path, and expo-file-system accepts only URIs. */
const DIRECTORY_URI = `file://${defaultDatabaseDirectory}`;

export const expoSqliteDriver: SqliteDriver = {
  async open(fileName) {
    // By default, expo-sqlite shares one connection per file, and with it any open transaction.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      query: (statement, parameters) => database.getAllAsync(statement, parameters as SQLiteBindValue[]),
      isInTransaction: () => database.isInTransactionAsync(),
      close: () => database.closeAsync(),
    };
  },
  getFilePath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
  async listFileNames() {
    const directory = new Directory(DIRECTORY_URI);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  // Before Android 8, File.rename copies and deletes; File.move renames on every version.
  renameFile: (fileName, newFileName) =>
    new File(DIRECTORY_URI, fileName).move(new File(DIRECTORY_URI, newFileName)),
  deleteFile: async (fileName) => new File(DIRECTORY_URI, fileName).delete(),
};
