import { sql } from 'kysely';

import type { ChangeLogRow } from '@/database/schema/changeLogTable';
import { insertRows } from '@/database/writeRows';

import type { ServiceContext } from '../ServiceContext';
import type { TransactionContext } from './runInTransaction';

type ChangeLogHead = Pick<ChangeLogRow, 'deviceId' | 'sequenceNumber' | 'logicalTime'>;
type Change = Omit<ChangeLogRow, keyof ChangeLogHead>;

/** Returns each device's latest entry with one index lookup per device. */
export async function listChangeLogHeads({
  database,
}: Pick<ServiceContext, 'database'>): Promise<ChangeLogHead[]> {
  const { rows } = await sql<ChangeLogHead>`
    select deviceId, sequenceNumber, logicalTime
    from device cross join changeLog on deviceId = device.id
      and sequenceNumber = (select max(sequenceNumber) from changeLog where deviceId = device.id)`.execute(
    database,
  );
  return rows;
}

export async function appendChangeLog(
  transaction: TransactionContext,
  changes: readonly Change[],
): Promise<void> {
  const { database, clock, deviceId } = transaction;
  const heads = await listChangeLogHeads(transaction);
  const firstSequenceNumber = (heads.find((head) => head.deviceId === deviceId)?.sequenceNumber ?? 0) + 1;
  const firstLogicalTime = Math.max(clock.getTime(), ...heads.map((head) => head.logicalTime + 1));
  const rows = changes.map((change, index) => ({
    ...change,
    deviceId,
    sequenceNumber: firstSequenceNumber + index,
    logicalTime: firstLogicalTime + index,
  }));
  await insertRows(database, 'changeLog', rows);
}
