import { sql } from 'kysely';

import { containsSearchTerms } from '@/database/sqlFragments';
import type { PartyType } from '@/domain/party';
import { removePhonePunctuation } from '@/domain/phoneNumber';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { DEBT_START_TIME } from './debtStartTime';
import { selectParties, type Party } from './getParty';
import { requirePartyAccess } from './requirePartyAccess';

export const PARTY_SORT_ORDERS = ['name', 'balance', 'debtAge'] as const;
export type PartySortOrder = (typeof PARTY_SORT_ORDERS)[number];

/** The ascending value that precedes the name in each order. */
const SORT_VALUES = {
  name: sql`0`,
  balance: sql`-party.balance`,
  debtAge: sql`coalesce(${DEBT_START_TIME}, ${sql.lit(Number.MAX_SAFE_INTEGER)})`,
};

interface PartyCursor {
  sortValue: number;
  searchText: string;
  id: string;
}

export type PartyListItem = Party & PartyCursor & { debtStartedAt: number | null };
export type PartyPage = Page<PartyListItem, PartyCursor>;

export interface PartyListInput {
  /** Words of the name in any order, or part of the phone number. */
  query?: string;
  /** Defaults to `name`. The other orders start with the largest and the oldest debt. */
  sortOrder?: PartySortOrder;
  /** Lists the archive instead of the active parties. */
  isArchived?: boolean;
  cursor?: PartyCursor | null;
}

/** An archived party that a refund or a merge left with a balance is also listed among the active ones. */
export async function listParties(
  context: ServiceContext,
  {
    partyType,
    query = '',
    sortOrder = 'name',
    isArchived,
    cursor,
  }: PartyListInput & { partyType: PartyType },
): Promise<PartyPage> {
  await requirePartyAccess(context, partyType);
  const archivedParties = sql`${selectParties(partyType)} where isArchived = 1`;
  // Unlike `or`, a union reads both parts in the order of the name index.
  const activeParties = sql`${selectParties(partyType)} where isArchived = 0
    union all ${archivedParties} and coalesce(balance, 0) <> 0`;
  const followsCursor = cursor
    ? sql`(sortValue, searchText, id) > (${cursor.sortValue}, ${cursor.searchText}, ${cursor.id})`
    : sql`true`;
  // SQLite does not use the name index when a constant precedes its columns.
  const sortColumns = sortOrder === 'name' ? sql`searchText, id` : sql`sortValue, searchText, id`;

  const { rows } = await sql<PartyListItem>`
    with page as (
      select *, ${SORT_VALUES[sortOrder]} as sortValue
      from (${isArchived ? archivedParties : activeParties}) as party
      where ${containsSearchTerms('party.searchText', removePhonePunctuation(query))} and ${followsCursor}
      order by ${sortColumns}
      limit ${sql.lit(PAGE_SIZE)}
    )
    select *, ${DEBT_START_TIME} as debtStartedAt
    from page as party
    order by ${sortColumns}`.execute(context.database);
  return createPage(rows, ({ sortValue, searchText, id }) => ({ sortValue, searchText, id }));
}
