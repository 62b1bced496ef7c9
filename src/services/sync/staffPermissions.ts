import { sql } from 'kysely';

import { bindList } from '@/database/sqlFragments';
import type { DocumentType } from '@/domain/documentType';
import { DomainError } from '@/domain/errors/DomainError';

import type { ServiceContext } from '../ServiceContext';
import { buildEntriesAfter, type VersionVector } from './versionVector';

export const STAFF_DOCUMENT_TYPES: readonly DocumentType[] = [
  'sale',
  'refund',
  'void',
  'shiftOpen',
  'shiftClose',
  'cashIn',
  'cashOut',
  'customerOpeningBalance',
  'customerPayment',
  'customerPaymentReversal',
];

/** The first phone and each restored phone create their own row; the owner creates an invited phone's. */
const IS_SELF_REGISTERED = sql`(not exists (
  select 1 from changeLog where entityId = device.id and deviceId <> device.id and patch ->> 'createdAt' is not null
))`;

const HAS_BEEN_OWNER = sql`(${IS_SELF_REGISTERED} and exists (
  select 1 from business cross join changeLog on entityId = business.id
  where +deviceId = device.id and patch ->> 'ownerDeviceId' = device.id
))`;

const IS_STAFF_DOCUMENT = sql`(
  (select type from document where id = changeLog.documentId) in ${bindList(STAFF_DOCUMENT_TYPES)}
  and not exists (
    select 1 from stockCountLine where documentId = changeLog.documentId
    union all select 1 from delivery where documentId = changeLog.documentId
    union all select 1 from deliveryLine where documentId = changeLog.documentId
    union all select 1 from ledgerEntry where documentId = changeLog.documentId
      and account in ('payables', 'vatReceivable', 'inventoryVariance', 'badDebt')
  )
)`;

/** A phone names itself. A restore's first entries also add the phone and give its source a new drawer. */
const IS_STAFF_DEVICE_PATCH = sql`iif(
  entityId = device.id,
  json_remove(patch, '$.name') = '{}' or (sequenceNumber = 1 and ${IS_SELF_REGISTERED}),
  json_remove(patch, '$.drawerId') = '{}' and ${IS_SELF_REGISTERED}
)`;

/** Refuses entries beyond previousVector that the staff role cannot write, unless their phone has been the owner's. */
export async function requirePermittedEntries(
  { database }: ServiceContext,
  previousVector: VersionVector,
): Promise<void> {
  const { rows } = await sql<{ deviceId: string; sequenceNumber: number }>`
    select deviceId, sequenceNumber from ${buildEntriesAfter(previousVector)}
    where not ${HAS_BEEN_OWNER} and not case
      when documentId is not null then ${IS_STAFF_DOCUMENT}
      when entityTable = 'customer' then patch ->> 'isArchived' is not 1
      when entityTable = 'device' then ${IS_STAFF_DEVICE_PATCH}
      else false
    end
    limit 1`.execute(database);
  if (rows[0]) throw new DomainError('changeSetNotPermitted', rows[0]);
}
