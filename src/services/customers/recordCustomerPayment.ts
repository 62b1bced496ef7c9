import type { RecordedTransaction } from '../parties/appendPartyTransaction';
import { recordPartyPayment, type DebtPayment } from '../parties/recordPartyPayment';
import type { ServiceContext } from '../ServiceContext';

export function recordCustomerPayment(
  context: ServiceContext,
  { customerId, ...payment }: DebtPayment & { customerId: string },
): Promise<RecordedTransaction> {
  return recordPartyPayment(context, { ...payment, partyType: 'customer', partyId: customerId });
}
