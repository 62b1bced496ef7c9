import * as v from 'valibot';

import { countDaysBetween, getCalendarDate } from '@/domain/calendarDate';
import type { DirectoryEntry } from '@/platform/FileSystem';

import { getBusiness } from '../business/getBusiness';
import { getCurrentDate } from '../getCurrentDate';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

const REMINDER_DAY_COUNT = 7;

const LAST_EXPORT_TIME: LocalValue<number | null> = {
  key: 'lastBackupExportTime',
  schema: v.nullable(v.number()),
  defaultValue: null,
};

interface BackupDirectory extends DirectoryEntry {
  /** Whether the latest automatic backup failed. */
  hasFailed: boolean;
}

/** Null while automatic backups are off. */
export const BACKUP_DIRECTORY: LocalValue<BackupDirectory | null> = {
  key: 'backupDirectory',
  schema: v.nullable(v.object({ uri: v.string(), name: v.string(), hasFailed: v.boolean() })),
  defaultValue: null,
};

export interface BackupStatus {
  exportedAt: number | null;
  /** Calendar days since exportedAt or, without an export, since the business was created. */
  elapsedDayCount: number;
  isOverdue: boolean;
  directory: BackupDirectory | null;
}

export async function getBackupStatus(context: ServiceContext): Promise<BackupStatus> {
  const { clock } = context;
  const exportedAt = await readLocalValue(context, LAST_EXPORT_TIME);
  const startTime = exportedAt ?? (await getBusiness(context)).createdAt;
  const startDate = getCalendarDate(startTime, clock.getUtcOffsetMinutes(startTime));
  const elapsedDayCount = Math.max(countDaysBetween(startDate, getCurrentDate(clock)), 0);
  return {
    exportedAt,
    elapsedDayCount,
    isOverdue: elapsedDayCount >= REMINDER_DAY_COUNT,
    directory: await readLocalValue(context, BACKUP_DIRECTORY),
  };
}

/** Records that the backup made at createdAt is stored outside the app. */
export function recordBackupExport(
  context: ServiceContext,
  { createdAt }: { createdAt: number },
): Promise<void> {
  return writeLocalValue(context, LAST_EXPORT_TIME, createdAt);
}
