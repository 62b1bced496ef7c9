import { createHash, randomBytes } from 'node:crypto';

import type { CryptoProvider } from '@/platform/CryptoProvider';

export const nodeCrypto: CryptoProvider = {
  generateRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
};
