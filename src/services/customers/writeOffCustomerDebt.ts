import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { idSchema, positiveAmountSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import { getCustomer } from './getCustomer';
import { appendPartyTransaction, type RecordedTransaction } from '../parties/appendPartyTransaction';
import { requiredNoteSchema } from '../parties/partyInputSchemas';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

export const writeOffInputSchema = v.object({
  customerId: idSchema,
  amount: positiveAmountSchema,
  note: requiredNoteSchema,
});

/** Moves all or part of a debt to `badDebt`. */
export function writeOffCustomerDebt(
  context: ServiceContext,
  input: v.InferInput<typeof writeOffInputSchema>,
): Promise<RecordedTransaction> {
  return runInTransaction(context, async (transaction) => {
    const { customerId, amount, note } = parseInput(writeOffInputSchema, input);
    await requireOwnerRole(transaction);
    const { balance } = await getCustomer(transaction, { customerId });
    if (amount > balance) {
      throw new DomainError('writeOffExceedsBalance', { field: 'amount', debt: Math.max(balance, 0) });
    }

    return appendPartyTransaction(transaction, {
      type: 'customerWriteOff',
      partyType: 'customer',
      partyId: customerId,
      amount: -amount,
      offsetAccount: 'badDebt',
      note,
    });
  });
}
