import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { positiveAmountSchema } from '@/domain/inputSchemas';
import type { Money } from '@/domain/money';
import { parseInput } from '@/domain/parseInput';
import { DEBT_PAYMENT_METHODS, type DebtPaymentMethod, type PartyKey } from '@/domain/party';
import { PAYMENT_ACCOUNTS } from '@/domain/payment';

import type { ServiceContext } from '../ServiceContext';
import { appendPartyTransaction, type RecordedTransaction } from './appendPartyTransaction';
import { getParty } from './getParty';
import { runInTransaction } from '../writePath/runInTransaction';

export interface DebtPayment {
  /** Excludes any change handed back. */
  amount: Money;
  method: DebtPaymentMethod;
}

export function recordPartyPayment(
  context: ServiceContext,
  { partyType, partyId, ...payment }: PartyKey & DebtPayment,
): Promise<RecordedTransaction> {
  return runInTransaction(context, async (transaction) => {
    const { amount, method } = parseInput(
      v.object({ amount: positiveAmountSchema, method: v.picklist(DEBT_PAYMENT_METHODS[partyType]) }),
      payment,
    );
    const { balance } = await getParty(transaction, { partyType, partyId });
    if (amount > balance) throw new DomainError('paymentExceedsBalance', { debt: Math.max(balance, 0) });

    return appendPartyTransaction(transaction, {
      type: `${partyType}Payment`,
      partyType,
      partyId,
      amount: -amount,
      offsetAccount: PAYMENT_ACCOUNTS[method],
      method,
    });
  });
}
