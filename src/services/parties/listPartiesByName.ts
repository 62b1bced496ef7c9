import type { PartyType } from '@/domain/party';
import { foldSearchText } from '@/domain/searchText';

import type { ServiceContext } from '../ServiceContext';
import type { Party } from './getParty';
import { requirePartyAccess } from './requirePartyAccess';

/** Returns the parties whose folded name equals that of name, active ones first. */
export async function listPartiesByName(
  context: ServiceContext,
  { partyType, name }: { partyType: PartyType; name: string },
): Promise<Pick<Party, 'id' | 'name' | 'isArchived'>[]> {
  await requirePartyAccess(context, partyType);
  const foldedName = foldSearchText(name.trim());
  // searchText is the folded name, a space and the phone's digits. A colon sorts after every digit.
  const candidates = await context.database
    .selectFrom(partyType)
    .select(['id', 'name', 'isArchived'])
    .where('isArchived', 'in', [0, 1])
    .where('searchText', '>=', `${foldedName} `)
    .where('searchText', '<', `${foldedName} :`)
    .orderBy('isArchived')
    .execute();
  return candidates.filter((party) => foldSearchText(party.name) === foldedName);
}
