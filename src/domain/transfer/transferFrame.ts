import { bitMask, bytesToNumberBE } from '@noble/curves/utils.js';
import { shake128 } from '@noble/hashes/sha3.js';
import * as v from 'valibot';

import { DomainError } from '../errors/DomainError';

export const FRAME_VERSION = 1;
export const FRAMES_PER_SECOND = 5;

/** A multiple of 3, so that the data of consecutive source frames concatenates to valid base64. */
export const BLOCK_BYTE_COUNT = 399;

/** Ten minutes of frames. */
export const MAXIMUM_BLOCK_COUNT = 3000;

export function countBlocks(byteCount: number): number {
  return Math.ceil(byteCount / BLOCK_BYTE_COUNT);
}

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ v: v.number(), data: v.unknown() }));

const frameSchema = v.pipe(
  v.object({
    v: v.literal(FRAME_VERSION),
    id: v.string(),
    /** Below n, the index of a source block; otherwise the seed of a parity frame. */
    i: countSchema,
    /** The number of source blocks. */
    n: v.pipe(countSchema, v.minValue(1), v.maxValue(MAXIMUM_BLOCK_COUNT)),
    /** The payload's length in bytes. */
    size: countSchema,
    /** The payload's checksum. */
    sum: v.string(),
    data: v.pipe(v.string(), v.base64(), v.length((BLOCK_BYTE_COUNT / 3) * 4)),
  }),
  v.check((frame) => countBlocks(frame.size) === frame.n),
);

export type TransferFrame = v.InferOutput<typeof frameSchema>;

export function parseTransferFrame(text: string): TransferFrame {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) throw new DomainError('transferCodeForeign');
  if (envelope.output.v > FRAME_VERSION) throw new DomainError('transferVersionTooNew');
  const frame = v.safeParse(frameSchema, envelope.output);
  if (!frame.success) throw new DomainError('transferDamaged');
  return frame.output;
}

/** Returns the source blocks whose XOR a frame carries, as one bit per block. */
export function getBlockMask(frameIndex: number, blockCount: number): bigint {
  if (frameIndex < blockCount) return 1n << BigInt(frameIndex);
  const randomBytes = shake128(new TextEncoder().encode(String(frameIndex)), {
    dkLen: Math.ceil(blockCount / 8),
  });
  return bytesToNumberBE(randomBytes) & bitMask(blockCount);
}
