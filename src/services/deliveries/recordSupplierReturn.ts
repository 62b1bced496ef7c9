import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { negateAmount } from '@/domain/money';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { appendDeliveryDocument, findDelivery, loadPricedLines, type Delivery } from './deliveryDocument';
import { deliveryInputSchema } from './deliveryInputSchema';
import { requireOwnerRole } from '../session/role';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';

const supplierReturnInputSchema = v.object({
  ...v.omit(deliveryInputSchema, ['method']).entries,
  supplierId: idSchema,
});

async function appendSupplierReturn(
  transaction: TransactionContext,
  fields: v.InferOutput<typeof supplierReturnInputSchema>,
): Promise<Delivery> {
  const { stock, lines } = await loadPricedLines(transaction, fields);
  for (const [index, { productId, quantity, expiryDate, tracksStock }] of lines.entries()) {
    if (!tracksStock) continue;
    stock.applyChange({
      productId,
      reason: 'supplierReturn',
      change: { type: 'decrease', quantity, expiryDate },
      sourceLineNumber: index + 1,
    });
  }
  return appendDeliveryDocument(transaction, {
    ...fields,
    type: 'supplierReturn',
    method: 'credit',
    lines: lines.map((line) => ({
      ...line,
      quantity: negateAmount(line.quantity),
      netAmount: negateAmount(line.netAmount),
      vatAmount: negateAmount(line.vatAmount),
    })),
    movements: stock.movements,
  });
}

/** Removes goods at their moving-average cost and reduces the supplier's balance. Idempotent by input.id. */
export function recordSupplierReturn(
  context: ServiceContext,
  input: v.InferInput<typeof supplierReturnInputSchema>,
): Promise<Delivery> {
  return runInTransaction(context, async (transaction) => {
    const fields = parseInput(supplierReturnInputSchema, input);
    await requireOwnerRole(transaction);
    return (await findDelivery(transaction, fields.id)) ?? appendSupplierReturn(transaction, fields);
  });
}
