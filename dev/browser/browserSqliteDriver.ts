import { omit } from 'es-toolkit/object';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from '@/platform/adapters/expoSqliteDriver';
import type { SqliteDriver } from '@/platform/SqliteDriver';

const FILE_IDS_KEY = 'databaseFileIds';

function readFileIds(): Record<string, string> {
  return JSON.parse(localStorage.getItem(FILE_IDS_KEY) ?? '{}') as Record<string, string>;
}

function writeFileIds(fileIds: Record<string, string>) {
  localStorage.setItem(FILE_IDS_KEY, JSON.stringify(fileIds));
}

function ensureFileId(fileName: string): string {
  const fileId = readFileIds()[fileName] ?? crypto.randomUUID();
  writeFileIds({ ...readFileIds(), [fileName]: fileId });
  return fileId;
}

/** expo-sqlite's web storage can neither list nor rename files, so localStorage maps names to file ids. */
export const browserSqliteDriver: SqliteDriver = {
  async open(fileName) {
    const connection = await openExpoConnection(ensureFileId(fileName), defaultDatabaseDirectory as string);
    // The web storage has no write-ahead log and holds at most six files, journals included.
    await connection.query('pragma journal_mode = memory', []);
    await connection.query('pragma temp_store = memory', []);
    return connection;
  },
  getFilePath: (fileName) => `${defaultDatabaseDirectory}/${ensureFileId(fileName)}`,
  listFileNames: async () => Object.keys(readFileIds()),
  async renameFile(fileName, newFileName) {
    writeFileIds({ ...omit(readFileIds(), [fileName]), [newFileName]: ensureFileId(fileName) });
  },
  async deleteFile(fileName) {
    await deleteDatabaseAsync(ensureFileId(fileName));
    writeFileIds(omit(readFileIds(), [fileName]));
  },
};
