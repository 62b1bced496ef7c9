import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { appendPartyTransaction } from './appendPartyTransaction';
import { getPartyKey, type Party } from './getParty';
import { requirePartyAccess } from './requirePartyAccess';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

type PartyFields = Omit<Party, 'id' | 'isArchived' | 'balance'> & { openingBalance: Money };

/** Stores a customer or supplier with its opening balance. The caller has validated fields. */
export function createParty(
  context: ServiceContext,
  { openingBalance, ...fields }: PartyFields,
): Promise<Party> {
  return runInTransaction(context, async (transaction) => {
    await requirePartyAccess(transaction, fields.partyType);
    // A negative opening balance is credit that can be spent on goods.
    if (openingBalance < 0) await requireOwnerRole(transaction);

    const party: Party = { ...fields, id: transaction.generateId(), isArchived: 0, balance: openingBalance };
    await createEntities(transaction, party.partyType, [party]);
    if (openingBalance !== 0) {
      await appendPartyTransaction(transaction, {
        ...getPartyKey(party),
        type: `${party.partyType}OpeningBalance`,
        amount: openingBalance,
        offsetAccount: 'openingEquity',
      });
    }
    return party;
  });
}
