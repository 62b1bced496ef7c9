import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';
import type { FileSystem } from '@/platform/FileSystem';

import { MAXIMUM_ARCHIVE_BYTE_COUNT, MAXIMUM_ARCHIVE_MEGABYTES } from '../backup/archive/archiveLimits';

/** The picker accepts any file, so the size is checked before the file is loaded into memory. */
export async function readChangeSetFile(fileSystem: FileSystem, file: PickedFile): Promise<Uint8Array> {
  if (file.byteCount > MAXIMUM_ARCHIVE_BYTE_COUNT) {
    throw new DomainError('changeSetTooLarge', { limitMegabytes: MAXIMUM_ARCHIVE_MEGABYTES });
  }
  return fileSystem.readFile(file.uri);
}
