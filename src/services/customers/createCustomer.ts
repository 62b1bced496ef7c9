import * as v from 'valibot';

import { amountSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { Customer } from './getCustomer';
import { createParty } from '../parties/createParty';
import { partyInputSchema } from '../parties/partyInputSchemas';
import type { ServiceContext } from '../ServiceContext';

export const customerInputSchema = v.object({
  ...partyInputSchema.entries,
  creditLimit: v.nullish(amountSchema, null),
});

export async function createCustomer(
  context: ServiceContext,
  input: v.InferInput<typeof customerInputSchema>,
): Promise<Customer> {
  return createParty(context, { ...parseInput(customerInputSchema, input), partyType: 'customer' });
}
