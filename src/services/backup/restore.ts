import * as v from 'valibot';

import { deleteDatabaseFile } from '@/database/databaseFiles';
import { withDatabaseFile } from '@/database/withDatabaseFile';
import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';

import { getBusiness } from '../business/getBusiness';
import { writeLocalValue, type LocalValue } from '../localValues';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { activateDatabase } from './activateDatabase';
import { openArchive } from './archive/openArchive';
import type { BackupDependencies } from './BackupDependencies';
import { recordBackupExport } from './backupStatus';
import type { LocalCopy } from './localCopies';
import { stageArchive, stageDatabaseCopy } from './stageDatabase';
import { summarizeRestore, type RestoreSummary } from './summarizeRestore';
import { claimDatabase } from '../session/deviceIdentity';
import { requireOwnerRole } from '../session/role';
import { recordCopiedVersionVector } from '../sync/peerStates';

export const IS_FIRST_START_AFTER_RESTORE: LocalValue<boolean> = {
  key: 'isFirstStartAfterRestore',
  schema: v.boolean(),
  defaultValue: false,
};

export type RestoreSource = { file: PickedFile } | { localCopy: LocalCopy };

export interface StagedRestore {
  source: RestoreSource;
  stagedFileName: string;
  savedAt: number;
  summary: RestoreSummary;
}

async function stageSource(
  dependencies: BackupDependencies,
  source: RestoreSource,
  options: LongTaskOptions,
) {
  if ('localCopy' in source) {
    const { fileName, savedAt } = source.localCopy;
    return { stagedFileName: await stageDatabaseCopy(dependencies, fileName), savedAt };
  }
  const archive = await openArchive(dependencies, source.file);
  if (archive.manifest.staffDeviceId !== null) throw new DomainError('backupIsStaffCopy');
  return {
    stagedFileName: await stageArchive(dependencies, archive, options),
    savedAt: archive.manifest.createdAt,
  };
}

/** Validates source in a temporary database and changes nothing. liveContext is as in activateDatabase. */
export async function stageRestore(
  liveContext: ServiceContext | null,
  dependencies: BackupDependencies,
  source: RestoreSource,
  options: LongTaskOptions = {},
): Promise<StagedRestore> {
  if (liveContext) await requireOwnerRole(liveContext);
  const { stagedFileName, savedAt } = await stageSource(dependencies, source, options);
  const summary = await withDatabaseFile(dependencies.sqliteDriver, stagedFileName, (database) =>
    summarizeRestore(liveContext, database),
  );
  return { source, stagedFileName, savedAt, summary };
}

/** Replaces the phone's data under a new device id. The caller must then reopen the database. */
export async function commitRestore(
  liveContext: ServiceContext | null,
  dependencies: BackupDependencies,
  { source, stagedFileName, savedAt }: StagedRestore,
): Promise<void> {
  if (liveContext) await requireOwnerRole(liveContext);
  await activateDatabase(liveContext, dependencies, {
    stagedFileName,
    async prepareDatabase(transaction) {
      if ('file' in source) {
        await recordCopiedVersionVector(transaction, (await getBusiness(transaction)).ownerDeviceId);
        await recordBackupExport(transaction, { createdAt: savedAt });
      }
      await claimDatabase(transaction);
      await writeLocalValue(transaction, IS_FIRST_START_AFTER_RESTORE, true);
    },
  });
}

export function discardRestore(
  { sqliteDriver }: BackupDependencies,
  { stagedFileName }: StagedRestore,
): Promise<void> {
  return deleteDatabaseFile(sqliteDriver, stagedFileName);
}
