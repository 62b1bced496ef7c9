import { chunk } from 'es-toolkit/array';
import { CompiledQuery } from 'kysely';

import { getBarcodeKey } from '@/domain/barcode';
import { foldSearchText } from '@/domain/searchText';

import type { Database, Tables } from './Database';
import { CHANGE_LOG_ROW_SCHEMA } from './schema/changeLogTable';
import { DOCUMENT_ROW_SCHEMAS, type DocumentTable } from './schema/documentTables';
import { MASTER_ROW_SCHEMAS, type MasterRows, type MasterTable } from './schema/masterTables';

const ROWS_PER_STATEMENT = 1000;

const ROW_SCHEMAS = { ...MASTER_ROW_SCHEMAS, ...DOCUMENT_ROW_SCHEMAS, changeLog: CHANGE_LOG_ROW_SCHEMA };

interface LookupColumn<Row> {
  name: string;
  computeValue: (row: Row) => string;
}

const PARTY_LOOKUP_COLUMN: LookupColumn<{ name: string; phone: string }> = {
  name: 'searchText',
  computeValue: (party) => foldSearchText(`${party.name} ${party.phone.replace(/\D/g, '')}`),
};

/** Indexed columns computed from a row's own fields. searchText starts with the name, so it also sorts. */
const LOOKUP_COLUMNS: { [Table in MasterTable]?: LookupColumn<MasterRows[Table]> } = {
  product: {
    name: 'searchText',
    computeValue: (product) => foldSearchText(`${product.name}\t${product.sku}`),
  },
  barcode: { name: 'lookupKey', computeValue: (barcode) => getBarcodeKey(barcode.code) },
  customer: PARTY_LOOKUP_COLUMN,
  supplier: PARTY_LOOKUP_COLUMN,
};

/** Returns the columns of table that backups and change sets carry, in schema order. */
export function getColumnNames(table: keyof typeof ROW_SCHEMAS): string[] {
  return Object.keys(ROW_SCHEMAS[table].entries);
}

/** Rows are bound as one JSON parameter, which avoids SQLite's parameter limit and a conversion per value. */
function buildInsertStatement(table: string, columns: string[]): string {
  const values = columns.map((column) => `value ->> '${column}'`);
  return `insert into ${table} (${columns.join(', ')}) select ${values.join(', ')} from json_each(?) where true`;
}

/** Inserts document or change log rows. Only the write path, restore and merge call it. */
export async function insertRows<Table extends DocumentTable | 'changeLog'>(
  database: Database,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    const statement = buildInsertStatement(table, getColumnNames(table));
    await database.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(rowChunk)]));
  }
}

/** Inserts or replaces complete master rows. Only the write path, restore and merge call it. */
export async function upsertMasterRows<Table extends MasterTable>(
  database: Database,
  table: Table,
  rows: readonly MasterRows[Table][],
): Promise<void> {
  const lookupColumn = LOOKUP_COLUMNS[table];
  const columns = lookupColumn ? [...getColumnNames(table), lookupColumn.name] : getColumnNames(table);
  // Assigning id, even to itself, makes SQLite scan every table that references it.
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const statement = `${buildInsertStatement(table, columns)} on conflict do update set ${assignments.join(', ')}`;
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    const storedRows = lookupColumn
      ? rowChunk.map((row) => ({ ...row, [lookupColumn.name]: lookupColumn.computeValue(row) }))
      : rowChunk;
    await database.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(storedRows)]));
  }
}
