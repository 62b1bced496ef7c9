import * as v from 'valibot';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { getVersionVector, versionVectorSchema } from './versionVector';

const peerStateSchema = v.object({
  /** What the other phone held when this phone last received from it. */
  versionVector: versionVectorSchema,
  /** When this phone last merged a change set from it. */
  mergedAt: v.optional(v.number()),
});

type PeerState = v.InferOutput<typeof peerStateSchema>;

/** By device id. */
export const PEER_STATES: LocalValue<Record<string, PeerState>> = {
  key: 'peerStates',
  schema: v.record(v.string(), peerStateSchema),
  defaultValue: {},
};

export async function updatePeerState(
  context: ServiceContext,
  peerDeviceId: string,
  patch: PeerState,
): Promise<void> {
  const peerStates = await readLocalValue(context, PEER_STATES);
  await writeLocalValue(context, PEER_STATES, {
    ...peerStates,
    [peerDeviceId]: { ...peerStates[peerDeviceId], ...patch },
  });
}

/** Records that peerDeviceId has a copy of this database, so that the first change set is small. */
export async function recordCopiedVersionVector(
  context: ServiceContext,
  peerDeviceId: string,
): Promise<void> {
  await updatePeerState(context, peerDeviceId, { versionVector: await getVersionVector(context) });
}
