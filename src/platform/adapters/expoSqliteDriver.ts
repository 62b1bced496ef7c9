import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqliteDriver } from '../SqliteDriver';
import { createCachingQuery } from './createCachingQuery';

/** In Expo Go on Android, expo-file-system has no access to expo-sqlite's default directory. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function getDatabaseFile(fileName: string): File {
  return new File(getDatabaseDirectory(), fileName);
}

export async function openExpoConnection(fileName: string, directory: string): Promise<SqliteConnection> {
  // By default, expo-sqlite shares one connection per file, and with it any open transaction.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  return {
    query: createCachingQuery(database),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

export const expoSqliteDriver: SqliteDriver = {
  open: (fileName) => openExpoConnection(fileName, getDatabaseDirectory().uri),
  getFilePath: (fileName) => decodeURIComponent(new URL(getDatabaseFile(fileName).uri).pathname),
  async listFileNames() {
    const directory = getDatabaseDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  // Before Android 8, File.rename copies and deletes; File.move renames on every version.
  renameFile: (fileName, newFileName) => getDatabaseFile(fileName).move(getDatabaseFile(newFileName)),
  deleteFile: async (fileName) => getDatabaseFile(fileName).delete(),
};
