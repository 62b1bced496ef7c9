import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import JSZip, { type JSZipObject } from 'jszip';

import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';

import {
  BYTES_PER_MEGABYTE,
  MAXIMUM_ARCHIVE_MEGABYTES,
  MAXIMUM_MANIFEST_BYTE_COUNT,
  MAXIMUM_TABLE_FILE_BYTE_COUNT,
} from './archiveLimits';
import { iterateZipStream } from './iterateZipStream';
import {
  createInflationError,
  MANIFEST_FILE_NAME,
  parseManifest,
  type Manifest,
  type TableFile,
} from './manifest';
import { rethrowAs } from './rethrowAs';
import { reportProgress, type LongTaskOptions } from '../../longTask';
import type { BackupDependencies } from '../BackupDependencies';

const ZIP_SIGNATURE = [0x50, 0x4b];
const INFLATED_CHUNK_BYTE_COUNT = 128_000;

export interface Archive {
  manifest: Manifest;
  /** Returns the content of tableFile once it matches its hash. */
  readTableFile: (tableFile: TableFile, options: LongTaskOptions) => Promise<Uint8Array>;
}

/** Counts the inflated bytes, because the sizes that a zip declares may be false. */
async function inflateEntry(entry: JSZipObject, maximumByteCount: number, options: LongTaskOptions) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = entry.internalStream('uint8array');
  for await (const { bytes, completedFraction } of iterateZipStream(stream, INFLATED_CHUNK_BYTE_COUNT)) {
    byteCount += bytes.length;
    if (byteCount > maximumByteCount) throw createInflationError();
    chunks.push(bytes);
    await reportProgress(options, completedFraction);
  }
  return concatBytes(...chunks);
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
