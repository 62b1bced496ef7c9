import * as v from 'valibot';

import { amountSchema, idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import { partyPatchSchema } from '../parties/partyInputSchemas';
import type { ServiceContext } from '../ServiceContext';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

const customerPatchSchema = v.object({
  ...partyPatchSchema.entries,
  customerId: idSchema,
  /** Null removes the limit. */
  creditLimit: v.nullish(amountSchema),
});

export function updateCustomer(
  context: ServiceContext,
  input: v.InferInput<typeof customerPatchSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { customerId, ...patch } = parseInput(customerPatchSchema, input);
    await updateEntity(transaction, 'customer', customerId, patch);
  });
}
