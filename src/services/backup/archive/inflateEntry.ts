import { concatBytes } from '@noble/hashes/utils.js';
import type { JSZipObject } from 'jszip';

import { createInflationError } from './manifest';
import { reportProgress, type LongTaskOptions } from '../../longTask';
import { iterateZipStream } from '../../zip/iterateZipStream';

const INFLATED_CHUNK_BYTE_COUNT = 128_000;

/** Counts the inflated bytes, because the sizes that a zip declares may be false. */
export async function inflateEntry(
  entry: JSZipObject,
  maximumByteCount: number,
  options: LongTaskOptions,
): Promise<Uint8Array<ArrayBuffer>> {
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
