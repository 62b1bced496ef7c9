import { sql } from 'kysely';

import { DomainError } from '@/domain/errors/DomainError';
import type { Account } from '@/domain/ledger';

import type { ServiceContext } from '../ServiceContext';
import { buildEntriesAfter, type VersionVector } from './versionVector';

function sumLedgerEntries(account?: Account) {
  return sql`(select coalesce(sum(debit - credit), 0) from ledgerEntry
    where documentId = document.id and ${account ? sql`account = ${account}` : sql`true`})`;
}

function sumPartyTransactions(partyType: 'customer' | 'supplier') {
  return sql`(select coalesce(sum(amount), 0)
    from partyTransaction cross join ${sql.table(partyType)} as party on party.id = partyId
    where documentId = document.id and partyType = ${partyType})`;
}

/** Checks the invariants of verifyIntegrity on each document beyond previousVector, without reading the rest. */
export async function requireConsistentDocuments(
  { database }: ServiceContext,
  previousVector: VersionVector,
): Promise<void> {
  const { rows } = await sql<{ documentId: string }>`
    select documentId
    from ${buildEntriesAfter(previousVector)} cross join document on document.id = changeLog.documentId
    where document.deviceId <> changeLog.deviceId
      or businessDate is not date(occurredAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')
      or ${sumLedgerEntries()} <> 0
      or ${sumLedgerEntries('receivables')} <> ${sumPartyTransactions('customer')}
      or ${sumLedgerEntries('payables')} <> -${sumPartyTransactions('supplier')}
      or ${sumLedgerEntries('inventory')}
        <> (select coalesce(sum(valueDelta), 0) from stockMovement where documentId = document.id)
      or (${sumLedgerEntries('cash')} <> 0 and not exists (select 1 from shiftOpen where documentId = shiftId))
    limit 1`.execute(database);
  if (rows[0]) throw new DomainError('changeSetDamaged', rows[0]);
}
