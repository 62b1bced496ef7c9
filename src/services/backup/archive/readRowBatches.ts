import { CompiledQuery } from 'kysely';

import type { Database } from '@/database/Database';
import { getColumnNames } from '@/database/writeRows';

import type { ArchiveTable } from './archiveTables';
import { encodeColumn } from './rowNumbers';

const ROWS_PER_BATCH = 2000;

async function getKeyColumns(database: Database, table: ArchiveTable): Promise<string[]> {
  const { rows } = await database.executeQuery<{ name: string }>(
    CompiledQuery.raw('select name from pragma_table_info(?) where pk > 0 order by pk', [table]),
  );
  return rows.map((row) => row.name);
}

/** Yields the rows of table in key order, as comma-separated JSON arrays, one per line. SQLite builds the text. */
export async function* readRowBatches(
  database: Database,
  table: ArchiveTable,
): AsyncGenerator<{ text: string; rowCount: number }> {
  const keyColumns = await getKeyColumns(database, table);
  const key = keyColumns.join(', ');
  const values = getColumnNames(table).map((column) => encodeColumn(table, column));
  let lastKey: unknown[] = [];
  do {
    const filter = lastKey.length === 0 ? 'true' : `(${key}) > (${lastKey.map(() => '?').join(', ')})`;
    const source = `from ${table} where ${filter} order by ${key}`;
    const batchQuery = `select group_concat(line, ',' || char(10)) as text, count(*) as rowCount
      from (select json_array(${values.join(', ')}) as line ${source} limit ${ROWS_PER_BATCH})
      having rowCount > 0`;
    const batches = await database.executeQuery<{ text: string; rowCount: number }>(
      CompiledQuery.raw(batchQuery, lastKey),
    );
    yield* batches.rows;

    const lastKeyQuery = `select ${key} ${source} limit 1 offset ${ROWS_PER_BATCH - 1}`;
    const lastKeys = await database.executeQuery<object>(CompiledQuery.raw(lastKeyQuery, lastKey));
    lastKey = Object.values(lastKeys.rows[0] ?? {});
  } while (lastKey.length > 0);
}
