import * as v from 'valibot';

import { idSchema, nameSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

const renameInputSchema = v.object({ deviceId: idSchema, name: nameSchema });

/** The staff role may rename only this phone. */
export function renameDevice(
  context: ServiceContext,
  input: v.InferInput<typeof renameInputSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { deviceId, name } = parseInput(renameInputSchema, input);
    if (deviceId !== transaction.deviceId) await requireOwnerRole(transaction);
    await updateEntity(transaction, 'device', deviceId, { name });
  });
}
