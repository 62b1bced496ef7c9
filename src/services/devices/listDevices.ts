import { orderBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import type { Flag } from '@/database/schema/columnSchemas';
import type { MasterRows } from '@/database/schema/masterTables';

import { getBusiness } from '../business/getBusiness';
import { readLocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { PEER_STATES } from '../sync/peerStates';
import { getVersionVector } from '../sync/versionVector';

export type Device = MasterRows['device'] & {
  isOwner: boolean;
  isThisDevice: boolean;
  /** A restore passed its drawer to another phone. It may still be in use. */
  isReplaced: Flag;
  /** When this phone last merged a change set that the device sent. */
  lastSyncedAt: number | null;
  /** False for an invited phone until this phone receives anything from it. */
  hasJoined: boolean;
};

const IS_REPLACED = sql<Flag>`(
  select count(*) > 1 from changeLog where entityId = device.id and patch ->> 'drawerId' is not null
)`;

/** Returns every phone of the business, removed ones included: the owner's first, then the oldest. */
export async function listDevices(context: ServiceContext): Promise<Device[]> {
  const { ownerDeviceId } = await getBusiness(context);
  const peerStates = await readLocalValue(context, PEER_STATES);
  const versionVector = await getVersionVector(context);
  const rows = await context.database
    .selectFrom('device')
    .selectAll()
    .select(IS_REPLACED.as('isReplaced'))
    .execute();
  const devices = rows.map((row): Device => {
    const lastSyncedAt = peerStates[row.id]?.mergedAt ?? null;
    const isThisDevice = row.id === context.deviceId;
    const hasJoined = isThisDevice || lastSyncedAt !== null || row.id in versionVector;
    return { ...row, isOwner: row.id === ownerDeviceId, isThisDevice, lastSyncedAt, hasJoined };
  });
  return orderBy(devices, ['isOwner', 'createdAt'], ['desc', 'asc']);
}
