import { sql } from 'kysely';

import type { ServiceContext } from '../ServiceContext';
import { buildEntriesAfter, type VersionVector } from './versionVector';

const CHANGE_KINDS = [
  'sale',
  'refund',
  'payment',
  'shift',
  'delivery',
  'product',
  'customer',
  'other',
] as const;

export interface ChangeCount {
  kind: (typeof CHANGE_KINDS)[number];
  /** Documents, or distinct entities. */
  count: number;
}

/** Counts the entries beyond previousVector by kind, in display order. */
export async function summarizeMerge(
  { database }: ServiceContext,
  previousVector: VersionVector,
): Promise<ChangeCount[]> {
  const { rows } = await sql<ChangeCount>`
    select case
      when type = 'sale' then 'sale'
      when type in ('refund', 'void') then 'refund'
      when type = 'customerPayment' then 'payment'
      when type in ('shiftOpen', 'shiftClose') then 'shift'
      when type = 'delivery' then 'delivery'
      when entityTable in ('product', 'customer') then entityTable
      else 'other'
    end as kind, count(distinct coalesce(entityId, iif(type = 'shiftClose', shiftId, document.id))) as count
    from ${buildEntriesAfter(previousVector)} left join document on document.id = documentId
    group by kind`.execute(database);
  return CHANGE_KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind));
}
