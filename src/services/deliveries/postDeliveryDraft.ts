import type { ServiceContext } from '../ServiceContext';
import type { Delivery } from './deliveryDocument';
import { clearDeliveryDraft, getDeliveryDraft, type DeliveryDraftId } from './deliveryDraft';
import { recordDelivery } from './recordDelivery';
import { recordSupplierReturn } from './recordSupplierReturn';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';

/** Reads and clears a draft. A refused posting rolls transaction back, which restores the draft. */
async function consumeDraft(transaction: TransactionContext, draftId: DeliveryDraftId) {
  const draft = await getDeliveryDraft(transaction, { draftId });
  const lines = await transaction.database
    .selectFrom('deliveryDraftLine')
    .selectAll()
    .where('draftId', '=', draftId)
    .orderBy('sequenceNumber')
    .execute();
  await clearDeliveryDraft(transaction, { draftId });
  return { ...draft, lines };
}

export function postDeliveryDraft(context: ServiceContext): Promise<Delivery> {
  return runInTransaction(context, async (transaction) =>
    recordDelivery(transaction, await consumeDraft(transaction, 'delivery')),
  );
}

export function postSupplierReturnDraft(
  context: ServiceContext,
  { supplierId }: { supplierId: string },
): Promise<Delivery> {
  return runInTransaction(context, async (transaction) => {
    const draft = await consumeDraft(transaction, `supplierReturn:${supplierId}`);
    return recordSupplierReturn(transaction, { ...draft, supplierId });
  });
}
