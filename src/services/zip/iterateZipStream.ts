import { concatBytes } from '@noble/hashes/utils.js';
import type { JSZipStreamHelper } from 'jszip';

interface ZipChunk {
  bytes: Uint8Array;
  completedFraction: number;
}

/**
 * Yields the output of stream in chunks of at least minimumByteCount, except the last. The stream is
 * paused while the consumer holds a chunk: on Hermes, jszip never yields the thread by itself.
 */
export async function* iterateZipStream(
  stream: JSZipStreamHelper<Uint8Array>,
  minimumByteCount: number,
): AsyncGenerator<ZipChunk> {
  const bufferedParts: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let completedFraction = 0;
  let isEnded = false;
  let streamError: Error | undefined;
  let notifyConsumer = () => {};

  stream.on('data', (part, { percent }) => {
    bufferedParts.push(part);
    bufferedByteCount += part.length;
    completedFraction = percent / 100;
    if (bufferedByteCount < minimumByteCount) return;
    stream.pause();
    notifyConsumer();
  });
  stream.on('end', () => {
    isEnded = true;
    notifyConsumer();
  });
  stream.on('error', (error) => {
    streamError = error;
    isEnded = true;
    notifyConsumer();
  });

  while (!isEnded || bufferedParts.length > 0) {
    if (!isEnded) {
      await new Promise<void>((resolve) => {
        notifyConsumer = resolve;
        stream.resume();
      });
    }
    bufferedByteCount = 0;
    yield { bytes: concatBytes(...bufferedParts.splice(0)), completedFraction };
  }
  if (streamError) throw streamError;
}
