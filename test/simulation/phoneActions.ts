import { MERGE_CONFIRMATION_CODES } from '@/domain/errors/SyncErrorCode';
import { getBusiness } from '@/services/business/getBusiness';
import { acceptInvitationReply, createInvitation } from '@/services/devices/invitations';
import { takeOverDevice } from '@/services/session/takeOverDevice';
import { createChangeSet } from '@/services/sync/createChangeSet';
import { mergeChangeSet } from '@/services/sync/mergeChangeSet';
import { recordCopiedVersionVector } from '@/services/sync/peerStates';
import { createSeededRandom } from '@dev/createSeededRandom';
import { createFakeClock } from '@dev/fakeClock';
import { nodeCrypto } from '@dev/node/nodeCrypto';
import { createTestBusiness, TEST_START_TIME } from '@test/support/createTestContext';

import { openSimulatedPhone, type Environment, type SimulatedPhone } from './simulatedPhone';

export interface Backup {
  snapshot: Buffer;
  source: SimulatedPhone;
}

export async function createOwnerPhone(seed = 1) {
  const phone = await openSimulatedPhone({
    random: createSeededRandom(seed),
    clock: createFakeClock(TEST_START_TIME),
  });
  await createTestBusiness(phone, { isPro: true });
  return phone;
}

/** Like an archive, the copy has no local values. */
async function openCopy(environment: Environment, snapshot: Buffer) {
  const phone = await openSimulatedPhone(environment, snapshot);
  await phone.database.deleteFrom('localValue').execute();
  await recordCopiedVersionVector(phone, (await getBusiness(phone)).ownerDeviceId);
  return phone;
}

export async function joinStaffPhone(owner: SimulatedPhone): Promise<SimulatedPhone> {
  const invitation = await createInvitation(owner, nodeCrypto);
  const text = JSON.stringify({ ...invitation, deviceId: owner.generateId() });
  const { deviceId } = await acceptInvitationReply(owner, { text });
  return { ...(await openCopy(owner.environment, owner.takeSnapshot())), deviceId };
}

export function takeBackup(source: SimulatedPhone): Backup {
  return { snapshot: source.takeSnapshot(), source };
}

export async function restorePhone({ snapshot, source }: Backup, skewMs = 0) {
  const phone = await openCopy(source.environment, snapshot);
  phone.clock.skewMs = skewMs;
  await takeOverDevice(phone, { sourceDeviceId: source.deviceId });
  return phone;
}

export function exportChanges(sender: SimulatedPhone, recipient: SimulatedPhone, includesEverything = false) {
  return createChangeSet(sender, nodeCrypto, { recipientDeviceId: recipient.deviceId, includesEverything });
}

/** Merges bytes with every confirmation given. */
export function acceptChanges(recipient: SimulatedPhone, bytes: Uint8Array) {
  return mergeChangeSet(recipient, nodeCrypto, { bytes, confirmedCodes: MERGE_CONFIRMATION_CODES });
}

export async function sendChanges(sender: SimulatedPhone, recipient: SimulatedPhone) {
  return acceptChanges(recipient, await exportChanges(sender, recipient));
}

export async function syncPhones(firstSender: SimulatedPhone, secondSender: SimulatedPhone) {
  await sendChanges(firstSender, secondSender);
  await sendChanges(secondSender, firstSender);
}
