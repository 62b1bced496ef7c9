import { getBusiness } from '../business/getBusiness';
import type { ServiceContext } from '../ServiceContext';
import { settleDrawers } from '../sync/settleDrawers';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities, updateEntity } from '../writePath/writeEntities';

/**
 * Registers context.deviceId with the name, role, drawer and open shift of sourceDeviceId. The source
 * gets a new drawer, so that it can continue as a staff phone after its next merge.
 */
export function takeOverDevice(
  context: ServiceContext,
  { sourceDeviceId }: { sourceDeviceId: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database, deviceId, clock, generateId } = transaction;
    const business = await getBusiness(transaction);
    const sourceDevice = await database
      .selectFrom('device')
      .selectAll()
      .where('id', '=', sourceDeviceId)
      .executeTakeFirstOrThrow();

    await createEntities(transaction, 'device', [
      { ...sourceDevice, id: deviceId, createdAt: clock.getTime() },
    ]);
    await updateEntity(transaction, 'device', sourceDeviceId, { drawerId: generateId() });
    if (business.ownerDeviceId === sourceDeviceId) {
      await updateEntity(transaction, 'business', business.id, { ownerDeviceId: deviceId });
      await settleDrawers(transaction);
    }
  });
}
