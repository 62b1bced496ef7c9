import { uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';

const conflictSchema = v.object({
  type: v.picklist([
    'customerOverpaid',
    'paymentReversedTwice',
    'saleRefundedTwice',
    'duplicateCustomer',
    'duplicateBarcode',
    'duplicateCategory',
  ]),
  /** The id of the customer, sale, product or category. */
  subjectId: v.string(),
  /** Its name or receipt number. */
  subjectName: v.string(),
});

/** Changes that were each valid on their own phone and break a business rule together. Both are kept. */
export type Conflict = v.InferOutput<typeof conflictSchema>;

const CONFLICTS: LocalValue<Conflict[]> = {
  key: 'syncConflicts',
  schema: v.array(conflictSchema),
  defaultValue: [],
};

/** Conflicts are stored because a merge can run while the owner's phone is in staff mode. */
export async function addConflicts(context: ServiceContext, conflicts: readonly Conflict[]): Promise<void> {
  const allConflicts = [...conflicts, ...(await readLocalValue(context, CONFLICTS))];
  await writeLocalValue(
    context,
    CONFLICTS,
    uniqBy(allConflicts, ({ type, subjectId }) => `${type}:${subjectId}`),
  );
}

export async function listConflicts(context: ServiceContext): Promise<Conflict[]> {
  await requireOwnerRole(context);
  return readLocalValue(context, CONFLICTS);
}

export async function clearConflicts(context: ServiceContext): Promise<void> {
  await requireOwnerRole(context);
  await writeLocalValue(context, CONFLICTS, []);
}
