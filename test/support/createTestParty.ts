import type { PartyType } from '@/domain/party';
import { createCustomer } from '@/services/customers/createCustomer';
import { getPartyKey } from '@/services/parties/getParty';
import { createSupplier } from '@/services/suppliers/createSupplier';

import { createTestContext } from './createTestContext';

/** Returns a business with one customer or supplier and no open shift. */
export async function createTestParty(partyType: PartyType, openingBalance: number) {
  const context = await createTestContext();
  const createParty = partyType === 'customer' ? createCustomer : createSupplier;
  const party = await createParty(context, { name: 'Party A', openingBalance });
  return { context, partyId: party.id, partyKey: getPartyKey(party) };
}
