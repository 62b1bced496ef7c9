import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';

import { listDevices } from './listDevices';
import type { BackupDependencies } from '../backup/BackupDependencies';
import { createArchiveFile } from '../backup/createArchiveFile';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';

/** Writes the archive for an invited phone whose reply was accepted. */
export async function createStaffCopy(
  context: ServiceContext,
  dependencies: BackupDependencies,
  { deviceId }: { deviceId: string },
  options: LongTaskOptions = {},
): Promise<PickedFile> {
  const device = (await listDevices(context)).find((candidate) => candidate.id === deviceId);
  if (!device || device.isArchived) throw new DomainError('deviceRemoved', { deviceId });
  if (device.hasJoined) throw new DomainError('deviceAlreadyJoined', { deviceId });
  return createArchiveFile(context, dependencies, { staffDeviceId: deviceId }, options);
}
