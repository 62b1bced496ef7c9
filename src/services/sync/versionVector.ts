import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';

import type { ServiceContext } from '../ServiceContext';
import { listChangeLogHeads } from '../writePath/appendChangeLog';

export const versionVectorSchema = v.record(idSchema, v.pipe(v.number(), v.safeInteger(), v.minValue(1)));

/** The highest sequence number held, by device id. A missing device means 0. */
export type VersionVector = v.InferOutput<typeof versionVectorSchema>;

export async function getVersionVector(context: Pick<ServiceContext, 'database'>): Promise<VersionVector> {
  const heads = await listChangeLogHeads(context);
  return Object.fromEntries(heads.map((head) => [head.deviceId, head.sequenceNumber]));
}
