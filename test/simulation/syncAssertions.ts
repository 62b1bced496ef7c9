import assert from 'node:assert/strict';

import { difference } from 'es-toolkit/array';
import { sql } from 'kysely';

import { DERIVED_TABLE_DEFINITIONS } from '@/database/derivedTableDefinitions';
import { ARCHIVE_TABLES } from '@/services/backup/archive/archiveTables';
import { reconcileAccounts } from '@/services/ledger/reconcileAccounts';
import { verifyIntegrity } from '@/services/ledger/verifyIntegrity';
import type { ServiceContext } from '@/services/ServiceContext';
import { getRole } from '@/services/session/role';

const INVALID_STOCK_QUERY = sql`
  select productId from expiryBatch where quantity < 0
  union select productId from stockLevel where (quantity = 0 and value <> 0)
    or max(quantity, 0) < (select sum(quantity) from expiryBatch where productId = stockLevel.productId)`;

/** Archiving a product, or no longer tracking it, discards the movements that other phones add meanwhile. */
const EXPECTED_QUANTITY_QUERY = sql`
  select productId, quantity, countedAt,
    coalesce(countedQuantity, 0) + (
      select total(quantityDelta) from stockMovement as movement join document on document.id = documentId
      where productId = stockLevel.productId and type not in ('stockCount', 'stockReconciliation')
        and movement.occurredAt > coalesce(countedAt, 0)
    ) as expectedQuantity
  from stockLevel
  left join (select productId, countedQuantity, max(countedAt) as countedAt from stockCountLine group by productId)
    using (productId)
  where productId not in (select entityId from changeLog where patch ->> 'isArchived' or not patch ->> 'tracksStock')`;

function assertEmpty(items: readonly unknown[], description: string) {
  assert(items.length === 0, `${description}: ${JSON.stringify(items)}`);
}

export async function listDocumentIds({ database }: ServiceContext): Promise<string[]> {
  return (await database.selectFrom('document').select('id').execute()).map((document) => document.id);
}

export async function assertContainsDocuments(phone: ServiceContext, documentIds: string[]) {
  assertEmpty(difference(documentIds, await listDocumentIds(phone)), 'Lost documents');
}

export async function assertAccountsReconcile(phone: ServiceContext) {
  const accounts = await reconcileAccounts(phone);
  assertEmpty(
    accounts.filter((account) => account.ledgerBalance !== account.subledgerBalance),
    'Unreconciled accounts',
  );
}

export async function assertConsistent(phone: ServiceContext) {
  assertEmpty(await verifyIntegrity(phone), 'Violated invariants');
  if ((await getRole(phone)) === 'owner')
    assertEmpty((await INVALID_STOCK_QUERY.execute(phone.database)).rows, 'Invalid stock');
}

/** Expects the last count plus later movements. With hasClockSkew, checks only products without a count. */
export async function assertStockQuantities({ database }: ServiceContext, hasClockSkew: boolean) {
  const { rows } = await sql`select * from (${EXPECTED_QUANTITY_QUERY})
    where quantity <> expectedQuantity and (countedAt is null or ${sql.lit(!hasClockSkew)})`.execute(
    database,
  );
  assertEmpty(rows, 'quantity differs from expectedQuantity');
}

/** Returns one string per row of every table but localValue. */
export async function dumpSharedRows({ database }: ServiceContext): Promise<string[]> {
  const dump: string[] = [];
  for (const table of new Set([
    ...ARCHIVE_TABLES,
    ...DERIVED_TABLE_DEFINITIONS.map((definition) => definition.table),
  ])) {
    const rows = await database.selectFrom(table).selectAll().execute();
    dump.push(...rows.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return dump.sort();
}

export async function assertConverged(phones: ServiceContext[]) {
  const [expectedDump, ...dumps] = await Promise.all(phones.map(dumpSharedRows));
  for (const dump of dumps) assert.deepEqual(dump, expectedDump);
}
