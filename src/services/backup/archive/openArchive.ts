import { bytesToHex } from '@noble/hashes/utils.js';
import JSZip from 'jszip';

import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';

import {
  BYTES_PER_MEGABYTE,
  MAXIMUM_ARCHIVE_MEGABYTES,
  MAXIMUM_MANIFEST_BYTE_COUNT,
  MAXIMUM_TABLE_FILE_BYTE_COUNT,
} from './archiveLimits';
import { inflateEntry } from './inflateEntry';
import { MANIFEST_FILE_NAME, parseManifest, type Manifest, type TableFile } from './manifest';
import { rethrowAs } from './rethrowAs';
import type { LongTaskOptions } from '../../longTask';
import type { BackupDependencies } from '../BackupDependencies';

const ZIP_SIGNATURE = [0x50, 0x4b];

export interface Archive {
  manifest: Manifest;
  /** Returns the content of tableFile once it matches its hash. */
  readTableFile: (tableFile: TableFile, options: LongTaskOptions) => Promise<Uint8Array>;
}

async function readManifest(zip: JSZip): Promise<Manifest> {
  const entry = zip.file(MANIFEST_FILE_NAME);
  if (!entry) throw new DomainError('backupUnrecognized');
  const content = await inflateEntry(entry, MAXIMUM_MANIFEST_BYTE_COUNT, {}).catch(
    rethrowAs('backupDamaged'),
  );
  return parseManifest(new TextDecoder().decode(content));
}

export async function openArchive(
  { fileSystem, crypto }: BackupDependencies,
  file: PickedFile,
): Promise<Archive> {
  if (file.byteCount > MAXIMUM_ARCHIVE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new DomainError('backupTooLarge', { limitMegabytes: MAXIMUM_ARCHIVE_MEGABYTES });
  }
  const bytes = await fileSystem.readFile(file.uri);
  if (ZIP_SIGNATURE.some((byte, index) => bytes[index] !== byte)) throw new DomainError('backupUnrecognized');
  const zip = await JSZip.loadAsync(bytes).catch(rethrowAs('backupDamaged'));

  async function readTableFile({ name, sha256 }: TableFile, options: LongTaskOptions) {
    const entry = zip.file(name);
    if (!entry) throw new DomainError('backupDamaged', { fileName: name });
    const content = await inflateEntry(entry, MAXIMUM_TABLE_FILE_BYTE_COUNT, options).catch(
      rethrowAs('backupDamaged'),
    );
    if (bytesToHex(await crypto.computeSha256(content)) !== sha256)
      throw new DomainError('backupDamaged', { fileName: name });
    return content;
  }

  return { manifest: await readManifest(zip), readTableFile };
}
