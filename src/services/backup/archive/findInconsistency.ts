import { sql } from 'kysely';
import type * as v from 'valibot';

import type { Database } from '@/database/Database';

import { MAXIMUM_TIMESTAMP } from './archiveLimits';
import { ARCHIVE_ROW_SCHEMAS, ARCHIVE_TABLES, type ArchiveTable } from './archiveTables';
import { countRecords } from './countRecords';
import type { Manifest } from './manifest';
import { reconcileAccounts } from '../../ledger/reconcileAccounts';
import { reportProgress, type LongTaskOptions } from '../../longTask';

type ColumnSchema = v.GenericSchema & { wrapped?: ColumnSchema; options?: readonly unknown[] };

/** Each query returns a row when the archive has the named fault. The schema's constraints cover the rest. */
const FAULT_QUERIES = {
  'Business count is not 1': 'select 1 where (select count(*) from business) <> 1',
  'Unbalanced document': 'select 1 from ledgerEntry group by documentId having sum(debit) <> sum(credit)',
  'Sale total differs from its lines or payments': `select 1 from sale
    where total <> (select total(lineTotal) from saleLine where documentId = sale.documentId)
      or total + roundingAmount <> (select total(amount) from salePayment where documentId = sale.documentId)`,
  'Unknown shiftId':
    'select 1 from document where shiftId not null and shiftId not in (select documentId from shiftOpen)',
  'Unknown partyId':
    'select partyId from partyBalance except select id from customer except select id from supplier',
  'Document without exactly one change log entry': `select count(*) from changeLog
    having count(documentId) <> count(distinct documentId) or count(documentId) <> (select count(*) from document)`,
  'Change log has a gap or an unknown deviceId': `select 1 from changeLog group by deviceId
    having min(sequenceNumber) <> 1 or max(sequenceNumber) <> count(*) or deviceId not in (select id from device)`,
  'Malformed patch': `select 1 from changeLog
    where documentId is null and (entityTable is null or entityId is null or json_type(patch) is not 'object')`,
};

/** Returns the SQL form of the rule that a strict column type does not enforce. Null values pass. */
function buildInvalidValueCondition(column: string, schema: ColumnSchema): string {
  const { type, options } = schema.wrapped ?? schema;
  if (options) return `${column} not in (select value from json_each('${JSON.stringify(options)}'))`;
  if (column.endsWith('Date')) return `date(${column}) is not ${column}`;
  if (/(At|Time)$/.test(column)) return `${column} not between 0 and ${MAXIMUM_TIMESTAMP}`;
  return type === 'number' ? `abs(${column}) > ${Number.MAX_SAFE_INTEGER}` : 'false';
}

function buildInvalidValueQuery(table: ArchiveTable): string {
  const conditions = Object.entries<ColumnSchema>(ARCHIVE_ROW_SCHEMAS[table].entries).map(
    ([column, schema]) => buildInvalidValueCondition(column, schema),
  );
  return `select 1 from ${table} where ${conditions.join(' or ')}`;
}

/** Describes the first fault of a database that was loaded from an archive, or returns null. */
export async function findInconsistency(
  database: Database,
  manifest: Manifest,
  options: LongTaskOptions,
): Promise<string | null> {
  const recordCounts = await countRecords(database);
  const miscountedTable = ARCHIVE_TABLES.find(
    (table) => recordCounts[table] !== manifest.tables[table].recordCount,
  );
  if (miscountedTable) return `Record count differs from the manifest: table=${miscountedTable}`;

  const checks = [
    ...ARCHIVE_TABLES.map(
      (table) => [`Invalid value: table=${table}`, buildInvalidValueQuery(table)] as const,
    ),
    ...Object.entries(FAULT_QUERIES),
  ];
  for (const [index, [description, query]] of checks.entries()) {
    const { rows } = await sql.raw(`${query} limit 1`).execute(database);
    if (rows.length > 0) return description;
    await reportProgress(options, (index + 1) / checks.length);
  }

  const reconciliations = await reconcileAccounts({ database });
  const mismatch = reconciliations.find(
    ({ ledgerBalance, subledgerBalance }) => ledgerBalance !== subledgerBalance,
  );
  return mismatch ? `Unreconciled account: account=${mismatch.account}` : null;
}
