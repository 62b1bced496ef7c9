import { sql } from 'kysely';

import type { Money } from '@/domain/money';
import type { PartyType } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { requirePartyAccess } from './requirePartyAccess';

export interface PartyTotals {
  /** The sum of positive balances. One party's credit does not reduce another's debt. */
  debtTotal: Money;
  debtCount: number;
  /** The magnitude of the sum of negative balances. */
  creditTotal: Money;
  /** Includes archived parties. */
  partyCount: number;
  archivedCount: number;
}

export async function getPartyTotals(
  context: ServiceContext,
  { partyType }: { partyType: PartyType },
): Promise<PartyTotals> {
  await requirePartyAccess(context, partyType);
  return context.database
    .selectFrom('partyBalance')
    .select([
      sql<Money>`coalesce(sum(max(balance, 0)), 0)`.as('debtTotal'),
      sql<number>`count(*) filter (where balance > 0)`.as('debtCount'),
      sql<Money>`coalesce(sum(max(-balance, 0)), 0)`.as('creditTotal'),
      sql<number>`(select count(*) from ${sql.table(partyType)})`.as('partyCount'),
      sql<number>`(select count(*) from ${sql.table(partyType)} where isArchived = 1)`.as('archivedCount'),
    ])
    .where('partyType', '=', partyType)
    .executeTakeFirstOrThrow();
}
