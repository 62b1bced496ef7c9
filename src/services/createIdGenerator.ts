import { v7 as createUuidV7 } from 'uuid';

import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';

const UUID_BYTE_COUNT = 16;

/** Returns a generator of UUIDv7 values that ascend, also within one millisecond. */
export function createIdGenerator(clock: Clock, crypto: CryptoProvider): () => string {
  let sequenceNumber = 0;
  return () => {
    sequenceNumber += 1;
    return createUuidV7({
      msecs: clock.getTime(),
      seq: sequenceNumber,
      random: crypto.generateRandomBytes(UUID_BYTE_COUNT),
    });
  };
}
