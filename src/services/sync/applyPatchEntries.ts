import { chunk, groupBy, uniq } from 'es-toolkit/array';

import type { ChangeLogRow } from '@/database/schema/changeLogTable';
import { MASTER_ROW_SCHEMAS, MASTER_TABLES, type MasterTable } from '@/database/schema/masterTables';
import { bindList } from '@/database/sqlFragments';
import { insertRows, upsertMasterRows } from '@/database/writeRows';

import { ENTRIES_PER_PAGE, parseChangeSetValue } from './changeSetFormat';
import type { TransactionContext } from '../writePath/runInTransaction';

/** Applies each entity's patches in (logicalTime, deviceId) order, so the last writer of each field wins. */
async function rebuildEntities({ database }: TransactionContext, table: MasterTable, entityIds: string[]) {
  const entries = await database
    .selectFrom('changeLog')
    .select(['entityId', 'patch'])
    .where('entityId', 'in', bindList(entityIds))
    .where('entityTable', '=', table)
    .orderBy('logicalTime')
    .orderBy('deviceId')
    .$castTo<{ entityId: string; patch: string }>()
    .execute();
  const rows = Object.entries(groupBy(entries, (entry) => entry.entityId)).map(([id, entityEntries]) => {
    const patches = entityEntries.map((entry) => JSON.parse(entry.patch) as object);
    return parseChangeSetValue(MASTER_ROW_SCHEMAS[table], Object.assign({}, ...patches, { id }));
  });
  await upsertMasterRows(database, table, rows);
}

export async function applyPatchEntries(
  transaction: TransactionContext,
  entries: ChangeLogRow[],
): Promise<void> {
  await insertRows(transaction.database, 'changeLog', entries);
  for (const table of MASTER_TABLES) {
    const tableEntries = entries.filter((entry) => entry.entityTable === table);
    const entityIds = uniq(tableEntries.flatMap((entry) => entry.entityId ?? []));
    for (const idChunk of chunk(entityIds, ENTRIES_PER_PAGE))
      await rebuildEntities(transaction, table, idChunk);
  }
}
