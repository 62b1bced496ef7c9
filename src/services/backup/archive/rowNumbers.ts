import { sql } from 'kysely';

import type { Database } from '@/database/Database';

import { isMasterTable, type ArchiveTable } from './archiveTables';

/**
 * Documents and the change log store deviceId, productId and documentId as the 1-based number of the
 * referenced row, in id order. Repeated UUIDs compress poorly and would be most of the archive.
 */
const NUMBERED_TABLES: ArchiveTable[] = ['device', 'product', 'document'];

/** Creates the temporary table that maps the ids of table to row numbers, if other tables refer to it so. */
export async function assignRowNumbers(database: Database, table: ArchiveTable): Promise<void> {
  if (!NUMBERED_TABLES.includes(table)) return;
  const numberTable = sql.table(`${table}Number`);
  await sql`create temp table ${numberTable} (rowNumber integer primary key, uuid text unique)`.execute(
    database,
  );
  await sql`insert into ${numberTable} (uuid) select id from ${sql.table(table)} order by id`.execute(
    database,
  );
}

function findReferencedTable(table: ArchiveTable, column: string): ArchiveTable | undefined {
  return isMasterTable(table) ? undefined : NUMBERED_TABLES.find((name) => column === `${name}Id`);
}

/** Returns the SQL expression for the archived value of column. */
export function encodeColumn(table: ArchiveTable, column: string): string {
  const referencedTable = findReferencedTable(table, column);
  return referencedTable ? `(select rowNumber from ${referencedTable}Number where uuid = ${column})` : column;
}

/** Reverses encodeColumn. An unknown row number stays as it is, so that it violates the foreign key. */
export function decodeColumn(table: ArchiveTable, column: string, archivedValue: string): string {
  const referencedTable = findReferencedTable(table, column);
  if (!referencedTable) return archivedValue;
  return `coalesce((select uuid from ${referencedTable}Number where rowNumber = ${archivedValue}), ${archivedValue})`;
}
