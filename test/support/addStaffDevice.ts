import type { ServiceContext } from '@/services/ServiceContext';
import { runInTransaction } from '@/services/writePath/runInTransaction';
import { createEntities } from '@/services/writePath/writeEntities';

/** Returns the context of a staff phone on the database of context, as if the two were always in sync. */
export async function addStaffDevice(context: ServiceContext, name = 'Staff phone'): Promise<ServiceContext> {
  const deviceId = context.generateId();
  await runInTransaction(context, (transaction) =>
    createEntities(transaction, 'device', [
      {
        id: deviceId,
        name,
        drawerId: context.generateId(),
        createdAt: context.clock.getTime(),
        isArchived: 0,
      },
    ]),
  );
  return { ...context, deviceId };
}
