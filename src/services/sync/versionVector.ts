import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';

import type { ServiceContext } from '../ServiceContext';
import { listChangeLogHeads } from '../writePath/appendChangeLog';

export const sequenceNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
export const versionVectorSchema = v.record(idSchema, sequenceNumberSchema);

/** The highest sequence number held, by device id. A missing device means 0. */
export type VersionVector = v.InferOutput<typeof versionVectorSchema>;

interface EntryKey {
  deviceId: string;
  sequenceNumber: number;
}

export function toVersionVector(heads: readonly EntryKey[]): VersionVector {
  return Object.fromEntries(heads.map((head) => [head.deviceId, head.sequenceNumber]));
}

export function includesEntry(versionVector: VersionVector, { deviceId, sequenceNumber }: EntryKey): boolean {
  return sequenceNumber <= (versionVector[deviceId] ?? 0);
}

export async function getVersionVector(context: Pick<ServiceContext, 'database'>): Promise<VersionVector> {
  return toVersionVector(await listChangeLogHeads(context));
}

/** Returns the vector of the entries before logicalTime. It reads only the entries since then. */
export async function getVersionVectorBefore(
  { database }: ServiceContext,
  logicalTime: number,
): Promise<VersionVector> {
  const { rows } = await sql<EntryKey>`
    select id as deviceId, coalesce((
      select sequenceNumber from changeLog where deviceId = device.id and logicalTime < ${logicalTime}
      order by sequenceNumber desc limit 1
    ), 0) as sequenceNumber
    from device`.execute(database);
  return toVersionVector(rows);
}

/** Returns a `from` clause whose `changeLog` rows are those beyond versionVector: one index range per device. */
export function buildEntriesAfter(versionVector: VersionVector): RawBuilder<unknown> {
  return sql`device cross join changeLog on changeLog.deviceId = device.id and sequenceNumber > coalesce((
    select value from json_each(${JSON.stringify(versionVector)}) where key = device.id
  ), 0)`;
}
