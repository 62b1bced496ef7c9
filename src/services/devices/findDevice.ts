import type { MasterRows } from '@/database/schema/masterTables';

import type { ServiceContext } from '../ServiceContext';

export function findDevice(
  { database }: ServiceContext,
  deviceId: string,
): Promise<MasterRows['device'] | undefined> {
  return database.selectFrom('device').selectAll().where('id', '=', deviceId).executeTakeFirst();
}
