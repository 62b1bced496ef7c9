import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';

import { findBusiness, getBusiness } from '../business/getBusiness';
import { writeLocalValue } from '../localValues';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { activateDatabase } from './activateDatabase';
import { openArchive } from './archive/openArchive';
import type { BackupDependencies } from './BackupDependencies';
import { stageArchive } from './stageDatabase';
import { WRITER_DEVICE_ID } from '../session/deviceIdentity';
import { recordCopiedVersionVector } from '../sync/peerStates';

/** Makes this phone the staff device deviceId of the business in file. The caller must then reopen the database. */
export async function installStaffCopy(
  context: ServiceContext,
  dependencies: BackupDependencies,
  { file, deviceId }: { file: PickedFile; deviceId: string },
  options: LongTaskOptions = {},
): Promise<void> {
  if (await findBusiness(context)) throw new DomainError('businessAlreadyExists');
  const archive = await openArchive(dependencies, file);
  if (archive.manifest.staffDeviceId !== deviceId) throw new DomainError('staffCopyMismatch');

  await activateDatabase(context, dependencies, {
    stagedFileName: await stageArchive(dependencies, archive, options),
    deviceId,
    async prepareDatabase(transaction) {
      await recordCopiedVersionVector(transaction, (await getBusiness(transaction)).ownerDeviceId);
      await writeLocalValue(transaction, WRITER_DEVICE_ID, deviceId);
    },
  });
}
