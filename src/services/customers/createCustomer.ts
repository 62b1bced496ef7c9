import * as v from 'valibot';

import { amountSchema, codeSchema, nameSchema, noteSchema, signedAmountSchema } from '@/domain/inputSchemas';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import type { Customer } from './getCustomer';
import { appendDocument } from '../writePath/appendDocument';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

export const customerInputSchema = v.object({
  name: nameSchema,
  phone: v.optional(codeSchema, ''),
  note: v.optional(noteSchema, ''),
  creditLimit: v.nullish(amountSchema, null),
  openingBalance: v.nullish(signedAmountSchema, 0),
});

export function createCustomer(
  context: ServiceContext,
  input: v.InferInput<typeof customerInputSchema>,
): Promise<Customer> {
  return runInTransaction(context, async (transaction) => {
    const { openingBalance, ...fields } = parseInput(customerInputSchema, input);
    const customer: Customer = {
      ...fields,
      id: transaction.generateId(),
      isArchived: 0,
      balance: openingBalance,
    };
    await createEntities(transaction, 'customer', [customer]);
    if (openingBalance !== 0) {
      await appendDocument(transaction, {
        type: 'customerOpeningBalance',
        rows: {
          partyTransaction: [
            {
              partyType: 'customer',
              partyId: customer.id,
              amount: openingBalance,
              method: null,
              reversedDocumentId: null,
            },
          ],
        },
        posting: [
          debitAccount('receivables', openingBalance),
          creditAccount('openingEquity', openingBalance),
        ],
      });
    }
    return customer;
  });
}
