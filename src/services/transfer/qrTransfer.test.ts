import { range } from 'es-toolkit/math';

import { nodeCrypto } from '@dev/node/nodeCrypto';

import { createTransferDecoder, createTransferEncoder } from './qrTransfer';

const BLOCK_COUNT = 50;
const PAYLOAD = Uint8Array.from(range(BLOCK_COUNT * 399 - 7), (index) => (index * index) % 251);

async function encodeFrames(frameCounters) {
  return frameCounters.map(await createTransferEncoder(nodeCrypto, PAYLOAD));
}

async function decodeFrames(frames) {
  const decodeFrame = createTransferDecoder(nodeCrypto);
  for (const frame of frames) {
    const { payload } = await decodeFrame(frame);
    if (payload) return payload;
  }
  return null;
}

test('accepts reordered and duplicate frames', async () => {
  const frames = await encodeFrames([3, 3, ...range(BLOCK_COUNT).reverse()]);

  expect(await decodeFrames(frames)).toEqual(PAYLOAD);
});

test('recovers 5 missed frames from the next 10', async () => {
  const frames = await encodeFrames(range(5, BLOCK_COUNT + 10));

  expect(await decodeFrames(frames)).toEqual(PAYLOAD);
});

test('a frame of another transfer does not change the progress', async () => {
  const [firstFrame, secondFrame] = await encodeFrames([0, 1]);
  const [foreignFrame] = await encodeFrames([2]);
  const decodeFrame = createTransferDecoder(nodeCrypto);
  await decodeFrame(firstFrame);

  await expect(decodeFrame(foreignFrame)).rejects.toMatchObject({ code: 'transferIdMismatch' });

  expect(await decodeFrame(secondFrame)).toMatchObject({ completedFraction: 2 / BLOCK_COUNT });
});

test('rejects a payload with a wrong checksum', async () => {
  const [firstFrame, ...otherFrames] = await encodeFrames(range(BLOCK_COUNT));
  const alteredFrame = JSON.stringify({ ...JSON.parse(firstFrame), data: JSON.parse(otherFrames[0]).data });

  await expect(decodeFrames([alteredFrame, ...otherFrames])).rejects.toMatchObject({
    code: 'transferDamaged',
  });
});

test.each([
  ['https://example.com', 'transferCodeForeign'],
  ['{"v":2,"data":""}', 'transferVersionTooNew'],
  ['{"v":1,"data":"?"}', 'transferDamaged'],
])('rejects %s as %s', async (text, code) => {
  await expect(decodeFrames([text])).rejects.toMatchObject({ code });
});
