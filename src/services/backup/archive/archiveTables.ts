import { CHANGE_LOG_ROW_SCHEMA } from '@/database/schema/changeLogTable';
import { DOCUMENT_ROW_SCHEMAS } from '@/database/schema/documentTables';
import { MASTER_ROW_SCHEMAS, type MasterTable } from '@/database/schema/masterTables';

export const ARCHIVE_ROW_SCHEMAS = {
  ...MASTER_ROW_SCHEMAS,
  ...DOCUMENT_ROW_SCHEMAS,
  changeLog: CHANGE_LOG_ROW_SCHEMA,
};

export type ArchiveTable = keyof typeof ARCHIVE_ROW_SCHEMAS;

/** In load order. changeLog is last, because inserting its rows builds the derived tables. */
export const ARCHIVE_TABLES = Object.keys(ARCHIVE_ROW_SCHEMAS) as ArchiveTable[];

export function isMasterTable(table: ArchiveTable): table is MasterTable {
  return table in MASTER_ROW_SCHEMAS;
}
