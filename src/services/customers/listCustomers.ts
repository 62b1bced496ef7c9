import { listParties, type PartyListInput, type PartyPage } from '../parties/listParties';
import type { ServiceContext } from '../ServiceContext';

export function listCustomers(context: ServiceContext, input: PartyListInput = {}): Promise<PartyPage> {
  return listParties(context, { ...input, partyType: 'customer' });
}
