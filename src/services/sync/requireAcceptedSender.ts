import { DomainError } from '@/domain/errors/DomainError';

import type { ChangeSetManifest } from './changeSetFormat';
import { getBusiness } from '../business/getBusiness';
import { findDevice } from '../devices/findDevice';
import type { ServiceContext } from '../ServiceContext';

/**
 * An operating system restore can bring back an older database together with its device id. That phone then
 * reuses sequence numbers, and a merge would silently drop the entries that have them.
 */
async function requireMatchingHistory({ database, deviceId }: ServiceContext, { heads }: ChangeSetManifest) {
  const head = heads.find((candidate) => candidate.deviceId === deviceId);
  if (!head) return;
  const entry = await database
    .selectFrom('changeLog')
    .select('logicalTime')
    .where('deviceId', '=', deviceId)
    .where('sequenceNumber', '=', head.sequenceNumber)
    .executeTakeFirst();
  if (entry?.logicalTime !== head.logicalTime) throw new DomainError('changeLogRolledBack', head);
}

export async function requireAcceptedSender(
  context: ServiceContext,
  manifest: ChangeSetManifest,
): Promise<void> {
  const { businessId, senderDeviceId } = manifest;
  const business = await getBusiness(context);
  if (businessId !== business.id) throw new DomainError('changeSetForeign', { businessId });
  if (senderDeviceId === context.deviceId) throw new DomainError('changeSetFromSelf');
  const sender = await findDevice(context, senderDeviceId);
  if (sender?.isArchived && business.ownerDeviceId !== context.deviceId) {
    throw new DomainError('changeSetFromRemovedDevice', { senderDeviceId });
  }
  await requireMatchingHistory(context, manifest);
}
