import { DomainError } from '@/domain/errors/DomainError';
import type { PartyKey } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { getParty } from './getParty';
import { requirePartyAccess } from './requirePartyAccess';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

export function archiveParty(context: ServiceContext, { partyType, partyId }: PartyKey): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    const { balance } = await getParty(transaction, { partyType, partyId });
    if (balance !== 0) throw new DomainError('balanceNotZero', { balance });
    await updateEntity(transaction, partyType, partyId, { isArchived: 1 });
  });
}

/** The staff role may reactivate a customer, since it could otherwise only create a duplicate. */
export function reactivateParty(context: ServiceContext, { partyType, partyId }: PartyKey): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await requirePartyAccess(transaction, partyType);
    await updateEntity(transaction, partyType, partyId, { isArchived: 0 });
  });
}
