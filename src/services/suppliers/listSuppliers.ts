import { listParties, type PartyListInput, type PartyPage } from '../parties/listParties';
import type { ServiceContext } from '../ServiceContext';

export function listSuppliers(context: ServiceContext, input: PartyListInput = {}): Promise<PartyPage> {
  return listParties(context, { ...input, partyType: 'supplier' });
}
