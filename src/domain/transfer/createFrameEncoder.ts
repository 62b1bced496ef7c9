import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { base64 } from '@scure/base';
import { range } from 'es-toolkit/math';

import {
  BLOCK_BYTE_COUNT,
  countBlocks,
  FRAME_VERSION,
  getBlockMask,
  type TransferFrame,
} from './transferFrame';

/**
 * Returns a function from an endless frame counter to a frame's text. Each loop shows the source blocks,
 * then as many new parity frames. Almost any parity frame replaces any one missed frame, so a receiver
 * that missed k frames needs about k + 2 more.
 */
export function createFrameEncoder(payload: Uint8Array, header: Pick<TransferFrame, 'id' | 'sum'>) {
  const blockCount = countBlocks(payload.length);
  const paddedPayload = new Uint8Array(blockCount * BLOCK_BYTE_COUNT);
  paddedPayload.set(payload);
  const blocks = range(blockCount).map((index) => ({
    bit: getBlockMask(index, blockCount),
    value: bytesToNumberBE(paddedPayload.subarray(index * BLOCK_BYTE_COUNT, (index + 1) * BLOCK_BYTE_COUNT)),
  }));

  return function encodeFrame(frameCounter: number): string {
    const loopIndex = frameCounter % (2 * blockCount);
    const frameIndex = loopIndex < blockCount ? loopIndex : frameCounter;
    const mask = getBlockMask(frameIndex, blockCount);
    const value = blocks.reduce((parity, block) => (mask & block.bit ? parity ^ block.value : parity), 0n);
    const data = base64.encode(numberToBytesBE(value, BLOCK_BYTE_COUNT));
    const frame: TransferFrame = {
      v: FRAME_VERSION,
      ...header,
      i: frameIndex,
      n: blockCount,
      size: payload.length,
      data,
    };
    return JSON.stringify(frame);
  };
}
