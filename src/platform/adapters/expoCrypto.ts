import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import type { CryptoProvider } from '../CryptoProvider';

/** Hermes has no global `crypto`. */
export const expoCrypto: CryptoProvider = {
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
