import { sql } from 'kysely';

import type { Database } from '@/database/Database';

import { ARCHIVE_TABLES, type ArchiveTable } from './archiveTables';

export function countRecords(database: Database): Promise<Record<ArchiveTable, number>> {
  return database
    .selectNoFrom(
      ARCHIVE_TABLES.map((table) => sql<number>`(select count(*) from ${sql.table(table)})`.as(table)),
    )
    .executeTakeFirstOrThrow();
}
