import { getParty, type Party } from '../parties/getParty';
import type { ServiceContext } from '../ServiceContext';

/** A positive balance is owed to the shop. */
export type Customer = Party;

export function getCustomer(context: ServiceContext, input: { customerId: string }): Promise<Customer> {
  return getParty(context, { partyType: 'customer', partyId: input.customerId });
}
