import type { PartyType } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';

/** Supplier balances reveal costs, so they require the owner role. Every role may access customers. */
export async function requirePartyAccess(context: ServiceContext, partyType: PartyType): Promise<void> {
  if (partyType === 'supplier') await requireOwnerRole(context);
}
