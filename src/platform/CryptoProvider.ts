export interface CryptoProvider {
  generateRandomBytes: (byteCount: number) => Uint8Array;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
}
