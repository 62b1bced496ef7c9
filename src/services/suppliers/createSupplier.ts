import type * as v from 'valibot';

import { parseInput } from '@/domain/parseInput';

import { createParty } from '../parties/createParty';
import type { Party } from '../parties/getParty';
import { partyInputSchema } from '../parties/partyInputSchemas';
import type { ServiceContext } from '../ServiceContext';

/** A positive openingBalance is owed by the shop. */
export async function createSupplier(
  context: ServiceContext,
  input: v.InferInput<typeof partyInputSchema>,
): Promise<Party> {
  const fields = parseInput(partyInputSchema, input);
  return createParty(context, { ...fields, partyType: 'supplier', creditLimit: null });
}
