import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { signedAmountSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import type { PartyKey } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { appendPartyTransaction, type RecordedTransaction } from './appendPartyTransaction';
import { getParty } from './getParty';
import { requiredNoteSchema } from './partyInputSchemas';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

export const correctionInputSchema = v.object({ balance: signedAmountSchema, note: requiredNoteSchema });

/** Sets the party's balance to input.balance and posts the difference against `openingEquity`. */
export function correctPartyBalance(
  context: ServiceContext,
  { partyType, partyId, ...input }: PartyKey & v.InferInput<typeof correctionInputSchema>,
): Promise<RecordedTransaction> {
  return runInTransaction(context, async (transaction) => {
    const { balance, note } = parseInput(correctionInputSchema, input);
    await requireOwnerRole(transaction);
    const party = await getParty(transaction, { partyType, partyId });
    if (balance === party.balance) throw new DomainError('balanceUnchanged', { field: 'balance' });

    return appendPartyTransaction(transaction, {
      type: `${partyType}Correction`,
      partyType,
      partyId,
      amount: balance - party.balance,
      offsetAccount: 'openingEquity',
      note,
    });
  });
}
