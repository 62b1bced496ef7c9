import { sql } from 'kysely';

import type { ServiceContext } from '../ServiceContext';
import type { Conflict } from './conflicts';
import { buildEntriesAfter, type VersionVector } from './versionVector';

// Each query selects type, subjectId and subjectName. `entry` holds the merged change log entries.

const OVERPAID_CUSTOMERS = sql`
  select 'customerOverpaid', customer.id, customer.name
  from entry
    cross join partyTransaction using (documentId)
    cross join document on document.id = documentId
    cross join customer on customer.id = partyTransaction.partyId
    cross join partyBalance on partyBalance.partyId = customer.id
  where type in ('customerPayment', 'customerWriteOff') and balance < 0`;

const PAYMENTS_REVERSED_TWICE = sql`
  select 'paymentReversedTwice', customer.id, customer.name
  from entry
    cross join partyTransaction as reversal using (documentId)
    cross join customer on customer.id = reversal.partyId
  where (select count(*) from partyTransaction where reversedDocumentId = reversal.reversedDocumentId) > 1`;

const SALES_REFUNDED_TWICE = sql`
  select 'saleRefundedTwice', original.documentId, original.receiptNumber
  from entry
    cross join sale as reversal using (documentId)
    cross join sale as original on original.documentId = reversal.originalSaleId
    cross join saleLine as soldLine on soldLine.documentId = original.documentId
  where soldLine.quantity + (
    select sum(quantity) from sale cross join saleLine using (documentId)
    where originalSaleId = original.documentId and originalLineNumber = soldLine.lineNumber
  ) < 0`;

const DUPLICATE_CUSTOMERS = sql`
  select 'duplicateCustomer', customer.id, customer.name
  from entry
    cross join customer on customer.id = entityId
    cross join customer as duplicate on duplicate.isArchived = 0 and duplicate.searchText = customer.searchText
  where patch ->> 'name' is not null and customer.isArchived = 0 and duplicate.id <> customer.id`;

/** The subject is the product that a scan no longer finds: the one with the higher id. */
const DUPLICATE_BARCODES = sql`
  select 'duplicateBarcode', hidden.id, hidden.name
  from entry
    cross join barcode on barcode.id = entityId
    cross join barcode as duplicate on duplicate.lookupKey = barcode.lookupKey and duplicate.isArchived = 0
    cross join product as hidden on hidden.id = max(barcode.productId, duplicate.productId)
    cross join product as scanned on scanned.id = min(barcode.productId, duplicate.productId)
  where barcode.isArchived = 0 and hidden.id <> scanned.id and hidden.isArchived = 0 and scanned.isArchived = 0`;

/** Returns the conflicts in which an entry beyond previousVector takes part. */
export async function findConflicts(
  { database }: ServiceContext,
  previousVector: VersionVector,
): Promise<Conflict[]> {
  const { rows } = await sql<Conflict>`
    with entry as materialized (select documentId, entityId, patch from ${buildEntriesAfter(previousVector)}),
    finding (type, subjectId, subjectName) as (
      ${OVERPAID_CUSTOMERS} union ${PAYMENTS_REVERSED_TWICE} union ${SALES_REFUNDED_TWICE}
      union ${DUPLICATE_CUSTOMERS} union ${DUPLICATE_BARCODES}
    )
    select * from finding`.execute(database);
  return rows;
}
