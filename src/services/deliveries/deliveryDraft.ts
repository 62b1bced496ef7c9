import * as v from 'valibot';

import { parseInput } from '@/domain/parseInput';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { deliveryInputSchema } from './deliveryInputSchema';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

/** A phone has one delivery draft, and one return draft per supplier id. */
export type DeliveryDraftId = 'delivery' | `supplierReturn:${string}`;

const draftHeaderSchema = v.omit(deliveryInputSchema, ['id', 'lines']);
type DraftHeader = v.InferOutput<typeof draftHeaderSchema>;

export type DeliveryDraft = DraftHeader & { draftId: DeliveryDraftId };
export type DeliveryDraftInput = Pick<DeliveryDraft, 'draftId'>;

function defineDraftHeader(draftId: DeliveryDraftId): LocalValue<DraftHeader> {
  return { key: `draft:${draftId}`, schema: draftHeaderSchema, defaultValue: v.parse(draftHeaderSchema, {}) };
}

export async function getDeliveryDraft(
  context: ServiceContext,
  { draftId }: DeliveryDraftInput,
): Promise<DeliveryDraft> {
  await requireOwnerRole(context);
  return { ...(await readLocalValue(context, defineDraftHeader(draftId))), draftId };
}

export function updateDeliveryDraft(
  context: ServiceContext,
  input: DeliveryDraftInput & Partial<DraftHeader>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const header = parseInput(draftHeaderSchema, {
      ...(await getDeliveryDraft(transaction, input)),
      ...input,
    });
    await writeLocalValue(transaction, defineDraftHeader(input.draftId), header);
  });
}

/** Keeps method and isVatIncluded as the defaults of the next draft. */
export function clearDeliveryDraft(context: ServiceContext, { draftId }: DeliveryDraftInput): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await updateDeliveryDraft(transaction, { draftId, supplierId: null, note: '' });
    await transaction.database.deleteFrom('deliveryDraftLine').where('draftId', '=', draftId).execute();
  });
}
