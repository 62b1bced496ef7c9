import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import { partyPatchSchema } from '../parties/partyInputSchemas';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

const supplierPatchSchema = v.object({ ...partyPatchSchema.entries, supplierId: idSchema });

export function updateSupplier(
  context: ServiceContext,
  input: v.InferInput<typeof supplierPatchSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { supplierId, ...patch } = parseInput(supplierPatchSchema, input);
    await requireOwnerRole(transaction);
    await updateEntity(transaction, 'supplier', supplierId, patch);
  });
}
