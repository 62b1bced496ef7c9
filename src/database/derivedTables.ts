import { groupBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import type { Database } from './Database';
import { DERIVED_TABLE_DEFINITIONS, type DerivedTableDefinition } from './derivedTableDefinitions';

function listColumns({ keys, sums }: DerivedTableDefinition): string {
  return Object.keys({ ...keys, ...sums }).join(', ');
}

function buildAggregateQuery(
  { joins, filter = 'true', keys, sums }: DerivedTableDefinition,
  documentFilter: string,
): string {
  return `select ${Object.values({ ...keys, ...sums }).join(', ')}
    from document ${joins}
    where ${documentFilter} and ${filter}
    group by ${Object.values(keys).join(', ')}`;
}

function buildIncrementStatement(definition: DerivedTableDefinition): string {
  const increments = Object.keys(definition.sums).map(
    (column) => `${column} = ${column} + excluded.${column}`,
  );
  return `insert into ${definition.table} (${listColumns(definition)})
    ${buildAggregateQuery(definition, 'document.id = new.documentId')}
    on conflict do update set ${increments.join(', ')};`;
}

/**
 * Adds a document to every derived table when its change log entry is inserted, so that commands, restore
 * and merge derive alike and without a native call per table. The trigger is temporary: it is generated
 * on each open and is not part of the stored schema.
 */
export async function installDerivationTrigger(database: Database): Promise<void> {
  const statements = DERIVED_TABLE_DEFINITIONS.map(buildIncrementStatement).join('\n');
  await sql`create temp trigger if not exists deriveDocument after insert on main.changeLog
    when new.documentId is not null
    begin ${sql.raw(statements)} end`.execute(database);
}

/** Returns the names of the derived tables that differ from their rebuild. Reads every document. */
export async function findStaleDerivedTables(database: Database): Promise<string[]> {
  const definitionsByTable = groupBy(DERIVED_TABLE_DEFINITIONS, (definition) => definition.table);
  const staleTables: string[] = [];
  for (const [table, definitions] of Object.entries(definitionsByTable)) {
    const [columns] = definitions.map(listColumns);
    const rebuildQuery = definitions
      .map((definition) => buildAggregateQuery(definition, 'true'))
      .join(' union all ');
    const differenceQuery = `with rebuilt as materialized (${rebuildQuery}), stored as (select ${columns} from ${table})
      select 1 where exists (select * from rebuilt except select * from stored)
        or exists (select * from stored except select * from rebuilt)`;
    const { rows } = await sql.raw(differenceQuery).execute(database);
    if (rows.length > 0) staleTables.push(table);
  }
  return staleTables;
}
