import { concatBytes } from '@noble/hashes/utils.js';
import type { JSZipStreamHelper } from 'jszip';

interface ZipChunk {
  bytes: Uint8Array;
  completedFraction: number;
}

/** DEFLATE emits nothing until a block is full, which can take longer than this. */
const MAXIMUM_RUN_DURATION_MS = 20;

/**
 * Yields the output of stream whenever it reaches chunkByteCount or MAXIMUM_RUN_DURATION_MS elapses, so a
 * chunk may be empty. The stream is paused while the consumer holds a chunk: jszip schedules its steps with
 * setImmediate, which in React Native does not yield the thread.
 */
export async function* iterateZipStream(
  stream: JSZipStreamHelper<Uint8Array>,
  chunkByteCount: number,
): AsyncGenerator<ZipChunk> {
  const bufferedParts: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let completedFraction = 0;
  let isEnded = false;
  let streamError: Error | undefined;

  stream.on('data', (part, { percent }) => {
    bufferedParts.push(part);
    bufferedByteCount += part.length;
    completedFraction = percent / 100;
  });
  stream.on('end', () => {
    isEnded = true;
  });
  stream.on('error', (error) => {
    streamError = error;
    isEnded = true;
  });

  while (!isEnded || bufferedParts.length > 0) {
    const deadline = performance.now() + MAXIMUM_RUN_DURATION_MS;
    stream.resume();
    do {
      await new Promise<void>((resolve) => setImmediate(resolve));
    } while (!isEnded && bufferedByteCount < chunkByteCount && performance.now() < deadline);
    stream.pause();
    bufferedByteCount = 0;
    yield { bytes: concatBytes(...bufferedParts.splice(0)), completedFraction };
  }
  if (streamError) throw streamError;
}
