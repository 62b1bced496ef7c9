import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { scaleAmount } from '@/domain/money';
import { parseInput } from '@/domain/parseInput';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';
import type { DeliveryDraftInput } from './deliveryDraft';
import type { DeliveryProduct } from './deliveryDraftQueries';
import { deliveryLineInputSchema } from './deliveryInputSchema';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

const draftLineSchema = v.object({ ...deliveryLineInputSchema.entries, id: v.optional(idSchema) });

/** id is undefined until the line is saved. */
export type DeliveryDraftLine = Omit<v.InferOutput<typeof draftLineSchema>, 'productId'> & {
  product: DeliveryProduct;
};

/** Overwrites the line input.id and keeps its position, or without an id adds a line. */
export async function saveDeliveryDraftLine(
  context: ServiceContext,
  input: DeliveryDraftInput & v.InferInput<typeof draftLineSchema>,
): Promise<void> {
  const { id = context.generateId(), ...fields } = parseInput(draftLineSchema, input);
  await requireOwnerRole(context);
  await context.database
    .insertInto('deliveryDraftLine')
    .values({ ...fields, id, draftId: input.draftId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
}

export async function removeDeliveryDraftLine(context: ServiceContext, input: { id: string }): Promise<void> {
  await requireOwnerRole(context);
  await context.database.deleteFrom('deliveryDraftLine').where('id', '=', input.id).execute();
}

/** Adds a scan to the product's latest line, which moves to the top. Returns that line's quantity. */
export function addDeliveryDraftQuantity(
  context: ServiceContext,
  input: DeliveryDraftInput & { productId: string; quantity: Quantity },
): Promise<Quantity> {
  return runInTransaction(context, async (transaction) => {
    const line = await transaction.database
      .selectFrom('deliveryDraftLine')
      .selectAll()
      .where('draftId', '=', input.draftId)
      .where('productId', '=', input.productId)
      .orderBy('sequenceNumber', 'desc')
      .executeTakeFirst();
    const quantity = (line?.quantity ?? 0) + input.quantity;
    const fixedAmount = line?.fixedAmount && scaleAmount(line.fixedAmount, quantity, line.quantity);
    if (line) await removeDeliveryDraftLine(transaction, line);
    await saveDeliveryDraftLine(transaction, { ...line, ...input, quantity, fixedAmount });
    return quantity;
  });
}
