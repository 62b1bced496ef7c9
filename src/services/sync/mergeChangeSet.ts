import type { MasterRows } from '@/database/schema/masterTables';
import { DomainError } from '@/domain/errors/DomainError';
import type { MergeConfirmationCode } from '@/domain/errors/SyncErrorCode';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { ChangeSetManifest } from './changeSetFormat';
import { addConflicts } from './conflicts';
import { findConflicts } from './findConflicts';
import { importChangeSet } from './importChangeSet';
import { mergeDuplicateCategories } from './mergeDuplicateCategories';
import { openChangeSet } from './openChangeSet';
import { updatePeerState } from './peerStates';
import { reconcileStock } from './reconcileStock';
import { requireAcceptedSender } from './requireAcceptedSender';
import { requireConsistentDocuments } from './requireConsistentDocuments';
import { settleDrawers } from './settleDrawers';
import { requirePermittedEntries } from './staffPermissions';
import { summarizeMerge, type ChangeCount } from './summarizeMerge';
import { getVersionVector, includesEntry, toVersionVector, type VersionVector } from './versionVector';
import { createRejectionHandler } from '../backup/archive/createRejectionHandler';
import { getBusiness } from '../business/getBusiness';
import { findDevice } from '../devices/findDevice';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';

interface MergeInput {
  bytes: Uint8Array;
  confirmedCodes?: readonly MergeConfirmationCode[];
}

export interface MergeResult {
  sender: MasterRows['device'];
  changeCounts: ChangeCount[];
}

/** Whether the pages extend localVector, without a gap, to the sender's vector. */
function reachesSenderVector({ heads, pages }: ChangeSetManifest, localVector: VersionVector): boolean {
  const reachedVector = { ...localVector };
  for (const { deviceId, firstSequenceNumber, lastSequenceNumber } of pages) {
    const sequenceNumber = reachedVector[deviceId] ?? 0;
    if (firstSequenceNumber > sequenceNumber + 1) return false;
    reachedVector[deviceId] = Math.max(sequenceNumber, lastSequenceNumber);
  }
  return heads.every((head) => includesEntry(reachedVector, head));
}

async function settleOnOwnerDevice(transaction: TransactionContext, previousVector: VersionVector) {
  if ((await getBusiness(transaction)).ownerDeviceId !== transaction.deviceId) return;
  const conflicts = await findConflicts(transaction, previousVector);
  await reconcileStock(transaction, previousVector);
  await settleDrawers(transaction);
  await addConflicts(transaction, [...conflicts, ...(await mergeDuplicateCategories(transaction))]);
}

/** Merges a change set in one transaction, or refuses it whole. Merging it again changes nothing. */
export async function mergeChangeSet(
  context: ServiceContext,
  crypto: CryptoProvider,
  { bytes, confirmedCodes = [] }: MergeInput,
  options: LongTaskOptions = {},
): Promise<MergeResult> {
  const changeSet = await openChangeSet(crypto, bytes);
  const { senderDeviceId, heads } = changeSet.manifest;
  await requireAcceptedSender(context, changeSet.manifest);
  if (!reachesSenderVector(changeSet.manifest, await getVersionVector(context))) {
    // The reply is then complete, and tells the sender what this phone lacks.
    await updatePeerState(context, senderDeviceId, { versionVector: toVersionVector(heads) });
    throw new DomainError('changeSetIncomplete', { senderDeviceId });
  }

  return runInTransaction(context, async (transaction) => {
    const previousVector = await getVersionVector(transaction);
    await importChangeSet(transaction, { changeSet, previousVector, confirmedCodes }, options).catch(
      createRejectionHandler('changeSetDamaged'),
    );
    const sender = await findDevice(transaction, senderDeviceId);
    if (!sender) throw new DomainError('changeSetFromUnknownDevice', { deviceId: senderDeviceId });
    await requirePermittedEntries(transaction, previousVector);
    await requireConsistentDocuments(transaction, previousVector);
    const changeCounts = await summarizeMerge(transaction, previousVector);
    await settleOnOwnerDevice(transaction, previousVector);
    await updatePeerState(transaction, senderDeviceId, {
      versionVector: toVersionVector(heads),
      mergedAt: transaction.clock.getTime(),
    });
    return { sender, changeCounts };
  });
}
