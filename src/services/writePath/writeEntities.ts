import { pickBy } from 'es-toolkit/object';
import { sql } from 'kysely';

import type { MasterRows, MasterTable } from '@/database/schema/masterTables';
import { bindList } from '@/database/sqlFragments';
import { getColumnNames, upsertMasterRows } from '@/database/writeRows';

import { appendChangeLog } from './appendChangeLog';
import type { TransactionContext } from './runInTransaction';

export type EntityPatch<Table extends MasterTable> = Partial<Omit<MasterRows[Table], 'id'>>;

interface EntityWrite<Table extends MasterTable> {
  row: MasterRows[Table];
  patch: object;
}

async function writeEntities<Table extends MasterTable>(
  transaction: TransactionContext,
  table: Table,
  writes: EntityWrite<Table>[],
) {
  if (writes.length === 0) return;
  const patchFields = getColumnNames(table).filter((column) => column !== 'id');
  const changes = writes.map(({ row, patch }) => ({
    documentId: null,
    entityTable: table,
    entityId: row.id,
    patch: JSON.stringify(patch, patchFields),
  }));
  await upsertMasterRows(
    transaction.database,
    table,
    writes.map((write) => write.row),
  );
  await appendChangeLog(transaction, changes);
}

export function createEntities<Table extends MasterTable>(
  transaction: TransactionContext,
  table: Table,
  rows: readonly MasterRows[Table][],
): Promise<void> {
  return writeEntities(
    transaction,
    table,
    rows.map((row) => ({ row, patch: row })),
  );
}

/** Applies and logs only the fields that differ from the stored row. Returns the ids of changed rows. */
export async function updateEntities<Table extends MasterTable>(
  transaction: TransactionContext,
  table: Table,
  updates: readonly { id: string; patch: EntityPatch<Table> }[],
): Promise<string[]> {
  const ids = updates.map((update) => update.id);
  const query = sql<MasterRows[Table]>`select * from ${sql.table(table)} where id in ${bindList(ids)}`;
  const { rows } = await query.execute(transaction.database);
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  const writes: EntityWrite<Table>[] = [];
  for (const update of updates) {
    const storedRow = rowsById.get(update.id);
    if (!storedRow) throw new Error(`Entity not found: table=${table}, id=${update.id}`);
    const patch = pickBy(
      update.patch,
      (value, field) => value !== undefined && value !== Reflect.get(storedRow, field),
    );
    if (Object.keys(patch).length === 0) continue;
    const row = { ...storedRow, ...patch };
    rowsById.set(update.id, row);
    writes.push({ row, patch });
  }
  await writeEntities(transaction, table, writes);
  return writes.map((write) => write.row.id);
}

export async function updateEntity<Table extends MasterTable>(
  transaction: TransactionContext,
  table: Table,
  id: string,
  patch: EntityPatch<Table>,
): Promise<void> {
  await updateEntities(transaction, table, [{ id, patch }]);
}
