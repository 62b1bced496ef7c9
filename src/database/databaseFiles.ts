import type { SqliteDriver } from '@/platform/SqliteDriver';

/**
 * A file is named `KIND-GENERATION-CREATED_AT.db`. The `shop` file with the greatest generation is the
 * live database, so that one rename replaces it; the `shop` file before it is the safety copy.
 */
type FileKind = 'shop' | 'snapshot' | 'damaged';

const TEMPORARY_FILE_PREFIX = 'temporary-';

interface DatabaseFile {
  fileName: string;
  generation: number;
  createdAt: number;
}

/** Returns the files of kind, newest generation first. */
export async function listDatabaseFiles(driver: SqliteDriver, kind: FileKind): Promise<DatabaseFile[]> {
  const namePattern = new RegExp(`^${kind}-(\\d+)-(\\d+)\\.db$`);
  const files = (await driver.listFileNames()).flatMap((fileName) => {
    const match = namePattern.exec(fileName);
    return match ? { fileName, generation: Number(match[1]), createdAt: Number(match[2]) } : [];
  });
  return files.sort((first, second) => second.generation - first.generation);
}

export async function getNextFileName(
  driver: SqliteDriver,
  kind: FileKind,
  createdAt: number,
): Promise<string> {
  const [newestFile] = await listDatabaseFiles(driver, kind);
  return `${kind}-${(newestFile?.generation ?? 0) + 1}-${createdAt}.db`;
}

export async function getLiveFileName(driver: SqliteDriver): Promise<string> {
  const [liveFile] = await listDatabaseFiles(driver, 'shop');
  return liveFile?.fileName ?? getNextFileName(driver, 'shop', 0);
}

/** Returns those of fileName, its `-wal` file and its `-shm` file that exist. */
async function listFileNamesWithSidecars(driver: SqliteDriver, fileName: string): Promise<string[]> {
  return (await driver.listFileNames()).filter((name) => name.startsWith(fileName));
}

export async function renameDatabaseFile(
  driver: SqliteDriver,
  fileName: string,
  newFileName: string,
): Promise<void> {
  for (const name of await listFileNamesWithSidecars(driver, fileName)) {
    await driver.renameFile(name, name.replace(fileName, newFileName));
  }
}

export async function deleteDatabaseFile(driver: SqliteDriver, fileName: string): Promise<void> {
  for (const name of await listFileNamesWithSidecars(driver, fileName)) await driver.deleteFile(name);
}

/** Deletes all but the newest keptCount files of kind. */
export async function pruneDatabaseFiles(
  driver: SqliteDriver,
  kind: FileKind,
  keptCount: number,
): Promise<void> {
  const files = await listDatabaseFiles(driver, kind);
  for (const { fileName } of files.slice(keptCount)) await deleteDatabaseFile(driver, fileName);
}

/** Returns the name of a file that the next start of the app deletes. */
export function getTemporaryFileName(uniqueId: string): string {
  return `${TEMPORARY_FILE_PREFIX}${uniqueId}.db`;
}

export async function deleteTemporaryFiles(driver: SqliteDriver): Promise<void> {
  for (const name of await driver.listFileNames()) {
    if (name.startsWith(TEMPORARY_FILE_PREFIX)) await driver.deleteFile(name);
  }
}
