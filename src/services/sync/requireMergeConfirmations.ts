import type { ChangeLogRow } from '@/database/schema/changeLogTable';
import { DomainError } from '@/domain/errors/DomainError';
import type { MergeConfirmationCode } from '@/domain/errors/SyncErrorCode';

import { listDevices, type Device } from '../devices/listDevices';
import type { ServiceContext } from '../ServiceContext';
import type { Role } from '../session/role';

interface PendingMerge {
  previousDevices: Device[];
  previousRole: Role;
  entries: ChangeLogRow[];
  confirmedCodes: readonly MergeConfirmationCode[];
}

/** Runs after the patches of entries are applied. Only the owner device asks, and only the owner may answer. */
export async function requireMergeConfirmations(
  context: ServiceContext,
  { previousDevices, previousRole, entries, confirmedCodes }: PendingMerge,
): Promise<void> {
  if (!previousDevices.some((device) => device.isOwner && device.isThisDevice)) return;

  function requireConfirmation(code: MergeConfirmationCode, device: Device | undefined) {
    if (!device) return;
    if (previousRole !== 'owner') throw new DomainError('ownerRoleRequired');
    if (!confirmedCodes.includes(code))
      throw new DomainError(code, { deviceId: device.id, deviceName: device.name });
  }

  const devices = await listDevices(context);
  const previousIds = new Set(previousDevices.map((device) => device.id));
  const authorIds = new Set(entries.map((entry) => entry.deviceId));
  const newOwner = devices.find((device) => device.isOwner && !device.isThisDevice);
  requireConfirmation('mergeChangesOwner', newOwner);
  if (newOwner) return;
  requireConfirmation(
    'mergeHasRemovedDevice',
    previousDevices.find((device) => device.isArchived && authorIds.has(device.id)),
  );
  requireConfirmation(
    'mergeAddsDevice',
    devices.find((device) => !previousIds.has(device.id)),
  );
}
