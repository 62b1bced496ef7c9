import { concatBytes } from '@noble/hashes/utils.js';
import JSZip from 'jszip';

import { iterateZipStream } from './iterateZipStream';
import { reportProgress, type LongTaskOptions } from '../longTask';

export const ZIP_OPTIONS = {
  type: 'uint8array',
  compression: 'DEFLATE',
  compressionOptions: { level: 1 },
} as const;

/** Compresses content in a zip of its own and merges that into archive, which then holds only compressed bytes. */
export async function addCompressedFile(
  archive: JSZip,
  name: string,
  content: Uint8Array,
  options: LongTaskOptions,
): Promise<void> {
  // Without streamFiles, jszip reports no progress until the file ends.
  const stream = new JSZip()
    .file(name, content)
    .generateInternalStream({ ...ZIP_OPTIONS, streamFiles: true });
  const chunks: Uint8Array[] = [];
  for await (const { bytes, completedFraction } of iterateZipStream(stream, 1)) {
    chunks.push(bytes);
    await reportProgress(options, completedFraction);
  }
  await archive.loadAsync(concatBytes(...chunks));
}
