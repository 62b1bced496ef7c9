import { bytesToHex } from '@noble/hashes/utils.js';

import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';
import type { ReadableFile } from '@/platform/FileSystem';

import {
  MAXIMUM_ARCHIVE_BYTE_COUNT,
  MAXIMUM_ARCHIVE_MEGABYTES,
  MAXIMUM_ENTRY_BYTE_COUNT,
} from './archiveLimits';
import { createRejectionHandler } from './createRejectionHandler';
import { inflateEntry } from './inflateEntry';
import { MANIFEST_FILE_NAME, parseManifest, type Manifest, type TableFile } from './manifest';
import type { LongTaskOptions } from '../../longTask';
import { loadZipEntry, readZipDirectory } from '../../zip/zipDirectory';
import type { BackupDependencies } from '../BackupDependencies';

const ZIP_SIGNATURE = 'PK';

export interface Archive {
  manifest: Manifest;
  /** Returns the content of tableFile once it matches its size and hash. */
  readTableFile: (tableFile: TableFile, options: LongTaskOptions) => Promise<Uint8Array>;
}

function readEntry(file: ReadableFile, directoryRecord: Uint8Array, options: LongTaskOptions) {
  return loadZipEntry(file, directoryRecord, MAXIMUM_ENTRY_BYTE_COUNT)
    .then((entry) => inflateEntry(entry, MAXIMUM_ENTRY_BYTE_COUNT, options))
    .catch(createRejectionHandler('backupDamaged'));
}

export async function openArchive(
  { fileSystem, crypto }: BackupDependencies,
  pickedFile: PickedFile,
): Promise<Archive> {
  if (pickedFile.byteCount > MAXIMUM_ARCHIVE_BYTE_COUNT) {
    throw new DomainError('backupTooLarge', { limitMegabytes: MAXIMUM_ARCHIVE_MEGABYTES });
  }
  const file = await fileSystem.openFile(pickedFile.uri);
  const signature = new TextDecoder().decode(await file.readRange(0, ZIP_SIGNATURE.length));
  if (signature !== ZIP_SIGNATURE) throw new DomainError('backupUnrecognized');

  const directoryRecords = await readZipDirectory(file).catch(createRejectionHandler('backupDamaged'));
  const manifestRecord = directoryRecords.get(MANIFEST_FILE_NAME);
  if (!manifestRecord) throw new DomainError('backupUnrecognized');
  const manifest = parseManifest(new TextDecoder().decode(await readEntry(file, manifestRecord, {})));

  async function readTableFile({ name, byteCount, sha256 }: TableFile, options: LongTaskOptions) {
    const directoryRecord = directoryRecords.get(name);
    if (!directoryRecord) throw new DomainError('backupDamaged', { fileName: name });
    const content = await readEntry(file, directoryRecord, options);
    if (content.length !== byteCount || bytesToHex(await crypto.computeSha256(content)) !== sha256) {
      throw new DomainError('backupDamaged', { fileName: name });
    }
    return content;
  }

  return { manifest, readTableFile };
}
