import type { RecordedTransaction } from '../parties/appendPartyTransaction';
import { recordPartyPayment, type DebtPayment } from '../parties/recordPartyPayment';
import type { ServiceContext } from '../ServiceContext';

/** method is `cash` for the drawer or `transfer` for the bank. */
export function recordSupplierPayment(
  context: ServiceContext,
  { supplierId, ...payment }: DebtPayment & { supplierId: string },
): Promise<RecordedTransaction> {
  return recordPartyPayment(context, { ...payment, partyType: 'supplier', partyId: supplierId });
}
