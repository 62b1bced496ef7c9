import type * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { appendDeliveryDocument, findDelivery, loadPricedLines, type Delivery } from './deliveryDocument';
import { deliveryInputSchema, type DeliveryFields } from './deliveryInputSchema';
import { resetReorderQuantities } from '../reorder/reorderDraft';
import { requireOwnerRole } from '../session/role';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';
import { updateEntities } from '../writePath/writeEntities';

async function appendDelivery(transaction: TransactionContext, fields: DeliveryFields): Promise<Delivery> {
  const { stock, lines } = await loadPricedLines(transaction, fields);
  for (const [index, { productId, quantity, expiryDate, netAmount, tracksStock }] of lines.entries()) {
    if (!tracksStock) continue;
    const batches = expiryDate === null ? [] : [{ expiryDate, quantity }];
    stock.applyChange({
      productId,
      reason: 'receive',
      change: { type: 'increase', quantity, batches, totalCost: netAmount },
      sourceLineNumber: index + 1,
    });
  }

  const productUpdates = lines.map((line) => ({
    id: line.productId,
    patch: {
      // Free goods lower the moving average, but are not the price of the next order.
      costPrice: line.netUnitCost > 0 ? line.netUnitCost : undefined,
      salePrice: line.newSalePrice ?? undefined,
      supplierId: fields.supplierId ?? undefined,
    },
  }));
  await updateEntities(transaction, 'product', productUpdates);
  await resetReorderQuantities(transaction, { productIds: lines.map((line) => line.productId) });
  return appendDeliveryDocument(transaction, {
    ...fields,
    type: 'delivery',
    lines,
    movements: stock.movements,
  });
}

/** A second call with the same input.id returns the first delivery, so goods cannot be received twice. */
export function recordDelivery(
  context: ServiceContext,
  input: v.InferInput<typeof deliveryInputSchema>,
): Promise<Delivery> {
  return runInTransaction(context, async (transaction) => {
    const fields = parseInput(deliveryInputSchema, input);
    await requireOwnerRole(transaction);
    if (fields.method === 'credit' && fields.supplierId === null) {
      throw new DomainError('supplierRequired', { field: 'supplierId' });
    }
    return (await findDelivery(transaction, fields.id)) ?? appendDelivery(transaction, fields);
  });
}
