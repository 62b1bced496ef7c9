import { omit } from 'es-toolkit/object';
import * as v from 'valibot';

import { idSchema, quantitySchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import type { Quantity } from '@/domain/quantity';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

export const COVERAGE_DAY_COUNTS = [3, 7, 14, 30] as const;

const reorderDraftSchema = v.object({
  coverageDayCount: v.picklist(COVERAGE_DAY_COUNTS),
  /** Quantities that replace the suggestion, by product id. */
  editedQuantities: v.record(idSchema, quantitySchema),
});
type ReorderDraft = v.InferOutput<typeof reorderDraftSchema>;

const REORDER_DRAFT: LocalValue<ReorderDraft> = {
  key: 'draft:reorder',
  schema: reorderDraftSchema,
  defaultValue: { coverageDayCount: 7, editedQuantities: {} },
};

export async function getReorderDraft(context: ServiceContext): Promise<ReorderDraft> {
  await requireOwnerRole(context);
  return readLocalValue(context, REORDER_DRAFT);
}

function updateReorderDraft(
  context: ServiceContext,
  buildPatch: (draft: ReorderDraft) => Partial<ReorderDraft>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const draft = await getReorderDraft(transaction);
    const nextDraft = parseInput(reorderDraftSchema, { ...draft, ...buildPatch(draft) });
    await writeLocalValue(transaction, REORDER_DRAFT, nextDraft);
  });
}

export function setReorderCoverage(context: ServiceContext, input: Pick<ReorderDraft, 'coverageDayCount'>) {
  return updateReorderDraft(context, () => input);
}

/** A quantity of 0 excludes the product from the order. */
export function setReorderQuantity(
  context: ServiceContext,
  input: { productId: string; quantity: Quantity },
) {
  return updateReorderDraft(context, ({ editedQuantities }) => ({
    editedQuantities: { ...editedQuantities, [input.productId]: input.quantity },
  }));
}

/** Restores the suggestion for input.productIds, or for every product when it is omitted. */
export function resetReorderQuantities(context: ServiceContext, { productIds }: { productIds?: string[] }) {
  return updateReorderDraft(context, ({ editedQuantities }) => ({
    editedQuantities: productIds ? omit(editedQuantities, productIds) : {},
  }));
}
