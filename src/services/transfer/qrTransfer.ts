import { hex } from '@scure/base';

import { DomainError } from '@/domain/errors/DomainError';
import { createFrameEncoder } from '@/domain/transfer/createFrameEncoder';
import { FrameDecoder } from '@/domain/transfer/FrameDecoder';
import { parseTransferFrame } from '@/domain/transfer/transferFrame';
import type { CryptoProvider } from '@/platform/CryptoProvider';

const TRANSFER_ID_BYTE_COUNT = 4;
const CHECKSUM_BYTE_COUNT = 8;

async function computeChecksum(crypto: CryptoProvider, payload: Uint8Array): Promise<string> {
  const digest = await crypto.computeSha256(payload.slice());
  return hex.encode(digest.subarray(0, CHECKSUM_BYTE_COUNT));
}

export async function createTransferEncoder(crypto: CryptoProvider, payload: Uint8Array) {
  const id = hex.encode(crypto.generateRandomBytes(TRANSFER_ID_BYTE_COUNT));
  return createFrameEncoder(payload, { id, sum: await computeChecksum(crypto, payload) });
}

/** Returns a function that takes each scanned text. Its result has the verified payload exactly once. */
export function createTransferDecoder(crypto: CryptoProvider) {
  let decoder: FrameDecoder | null = null;

  return async function decodeFrame(
    text: string,
  ): Promise<{ completedFraction: number; payload: Uint8Array | null }> {
    if (decoder?.completedFraction === 1) return { completedFraction: 1, payload: null };
    const frame = parseTransferFrame(text);
    decoder ??= new FrameDecoder(frame);
    decoder.addFrame(frame);

    const { completedFraction } = decoder;
    const payload = decoder.getPayload();
    if (payload && (await computeChecksum(crypto, payload)) !== frame.sum) {
      decoder = null;
      throw new DomainError('transferDamaged');
    }
    return { completedFraction, payload };
  };
}
