import { zipObject } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { CompiledQuery } from 'kysely';
import * as v from 'valibot';

import type { Database } from '@/database/Database';
import { MASTER_ROW_SCHEMAS, type MasterTable } from '@/database/schema/masterTables';
import { getColumnNames, upsertMasterRows } from '@/database/writeRows';
import { DomainError } from '@/domain/errors/DomainError';

import { ARCHIVE_TABLES, isMasterTable, type ArchiveTable } from './archiveTables';
import type { Archive } from './openArchive';
import { assignRowNumbers, decodeColumn } from './rowNumbers';
import { splitRowBatches } from './tableFileContent';
import { divideProgress } from '../../divideProgress';
import { reportProgress, type LongTaskOptions } from '../../longTask';

const MASTER_BATCH_BYTE_COUNT = 25_000;
const DOCUMENT_BATCH_BYTE_COUNT = 250_000;

const rowBatchSchema = v.pipe(v.string(), v.parseJson(), v.array(v.array(v.unknown())));

/** Master rows pass through JavaScript, which computes their lookup columns. */
async function insertMasterBatch(database: Database, table: MasterTable, json: string) {
  const columns = getColumnNames(table);
  const rows = v
    .parse(rowBatchSchema, json)
    .map((values) => v.parse(MASTER_ROW_SCHEMAS[table], zipObject(columns, values)));
  await upsertMasterRows(database, table, rows);
}

/** SQLite parses these rows, off the JavaScript thread. findInconsistency checks their values afterwards. */
async function insertDocumentBatch(database: Database, table: ArchiveTable, json: string) {
  const columns = getColumnNames(table);
  const values = columns.map((column, index) => decodeColumn(table, column, `value ->> ${index}`));
  const statement = `insert into ${table} (${columns.join(', ')}) select ${values.join(', ')} from json_each(?)`;
  await database.executeQuery(CompiledQuery.raw(statement, [json]));
}

async function insertFileRows(
  database: Database,
  table: ArchiveTable,
  content: Uint8Array,
  options: LongTaskOptions,
) {
  const batchByteCount = isMasterTable(table) ? MASTER_BATCH_BYTE_COUNT : DOCUMENT_BATCH_BYTE_COUNT;
  for (const { json, endOffset } of splitRowBatches(content, batchByteCount)) {
    if (isMasterTable(table)) await insertMasterBatch(database, table, json);
    else await insertDocumentBatch(database, table, json);
    await reportProgress(options, endOffset / content.length);
  }
}

/** Inserts every row of archive into database, which must be empty. */
export async function loadArchive(
  database: Database,
  archive: Archive,
  options: LongTaskOptions,
): Promise<void> {
  const { tables } = archive.manifest;
  const allFiles = Object.values(tables).flatMap((table) => table.files);
  const startStep = divideProgress(
    options,
    sumBy(allFiles, (file) => file.byteCount),
  );

  for (const table of ARCHIVE_TABLES) {
    const { columns, files } = tables[table];
    if (!isEqual(columns, getColumnNames(table))) throw new DomainError('backupDamaged', { table });
    for (const file of files) {
      const content = await archive.readTableFile(file, startStep(0.3 * file.byteCount));
      await insertFileRows(database, table, content, startStep(0.7 * file.byteCount));
    }
    await assignRowNumbers(database, table);
  }
}
