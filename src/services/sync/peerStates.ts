import * as v from 'valibot';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { getVersionVector, versionVectorSchema, type VersionVector } from './versionVector';

const peerStateSchema = v.object({ versionVector: versionVectorSchema, receivedAt: v.number() });

/** What each other phone held when this phone last received from it, by device id. */
export const PEER_STATES: LocalValue<Record<string, v.InferOutput<typeof peerStateSchema>>> = {
  key: 'peerStates',
  schema: v.record(v.string(), peerStateSchema),
  defaultValue: {},
};

type PeerContext = Pick<ServiceContext, 'database' | 'clock'>;

export async function recordPeerVersionVector(
  context: PeerContext,
  peerDeviceId: string,
  versionVector: VersionVector,
): Promise<void> {
  await writeLocalValue(context, PEER_STATES, {
    ...(await readLocalValue(context, PEER_STATES)),
    [peerDeviceId]: { versionVector, receivedAt: context.clock.getTime() },
  });
}

/** Records that this database was just copied from sourceDeviceId, so that the first change set is small. */
export async function recordCopiedVersionVector(context: PeerContext, sourceDeviceId: string): Promise<void> {
  await recordPeerVersionVector(context, sourceDeviceId, await getVersionVector(context));
}
