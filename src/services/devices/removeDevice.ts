import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { settleDrawers } from '../sync/settleDrawers';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

/** Stops sending changes to a staff phone, and moves its drawer's balance to `externalFunds`. */
export function removeDevice(context: ServiceContext, input: { deviceId: string }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { deviceId } = parseInput(v.object({ deviceId: idSchema }), input);
    await requireOwnerRole(transaction);
    if (deviceId === transaction.deviceId) throw new DomainError('deviceIsOwner');
    await updateEntity(transaction, 'device', deviceId, { isArchived: 1 });
    await settleDrawers(transaction);
  });
}
