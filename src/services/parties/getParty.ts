import { sql, type RawBuilder } from 'kysely';

import type { MasterRows } from '@/database/schema/masterTables';
import type { Money } from '@/domain/money';
import type { PartyKey, PartyType } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { requirePartyAccess } from './requirePartyAccess';

/** A customer or a supplier. A supplier's creditLimit is always null. */
export type Party = MasterRows['customer'] & { partyType: PartyType; balance: Money };

/** Selects the columns of Party, and searchText. The caller appends the `where` clause. */
export function selectParties(partyType: PartyType): RawBuilder<Party> {
  return sql`
    select id, name, phone, note, isArchived, searchText,
      ${partyType === 'customer' ? sql`creditLimit` : sql`null`} as creditLimit,
      ${sql.lit(partyType)} as partyType,
      coalesce(balance, 0) as balance
    from ${sql.table(partyType)} left join partyBalance on partyId = id`;
}

export async function getParty(context: ServiceContext, { partyType, partyId }: PartyKey): Promise<Party> {
  await requirePartyAccess(context, partyType);
  const query = sql<Party>`${selectParties(partyType)} where id = ${partyId}`;
  const [party] = (await query.execute(context.database)).rows;
  if (!party) throw new Error(`Party not found: partyType=${partyType}, partyId=${partyId}`);
  return party;
}

export function getPartyKey({ partyType, id }: Party): PartyKey {
  return { partyType, partyId: id };
}
