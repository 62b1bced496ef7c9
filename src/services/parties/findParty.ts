import type { PartyType } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { getParty, type Party } from './getParty';

/** Resolves an optional reference: returns null when partyId is null. */
export async function findParty(
  context: ServiceContext,
  { partyType, partyId }: { partyType: PartyType; partyId: string | null },
): Promise<Party | null> {
  return partyId === null ? null : getParty(context, { partyType, partyId });
}
