import { listDatabaseFiles } from '@/database/databaseFiles';

import type { BackupDependencies } from './BackupDependencies';

/** A database file on this phone that can be restored. */
export interface LocalCopy {
  kind: 'safetyCopy' | 'snapshot';
  fileName: string;
  savedAt: number;
}

/** Returns the snapshots and the safety copy, newest first. It does not read the live database. */
export async function listLocalCopies({ sqliteDriver }: BackupDependencies): Promise<LocalCopy[]> {
  const snapshots = await listDatabaseFiles(sqliteDriver, 'snapshot');
  const copies = snapshots.map<LocalCopy>(({ fileName, createdAt }) => ({
    kind: 'snapshot',
    fileName,
    savedAt: createdAt,
  }));
  const [liveFile, safetyFile] = await listDatabaseFiles(sqliteDriver, 'shop');
  if (liveFile && safetyFile) {
    copies.push({ kind: 'safetyCopy', fileName: safetyFile.fileName, savedAt: liveFile.createdAt });
  }
  return copies.sort((first, second) => second.savedAt - first.savedAt);
}
