import { concatBytes } from '@noble/hashes/utils.js';
import JSZip from 'jszip';

import { ZIP_OPTIONS } from './addCompressedFile';
import { iterateZipStream } from './iterateZipStream';

const CONTENT = 'a'.repeat(500_000);

/** Compresses CONTENT, which fills no DEFLATE block, on a clock that advances 10 ms per reading. */
async function collectChunks() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 10));
  const zip = new JSZip().file('a.txt', new TextEncoder().encode(CONTENT));
  const chunks = [];
  for await (const { bytes } of iterateZipStream(zip.generateInternalStream(ZIP_OPTIONS), Infinity))
    chunks.push(bytes);
  return chunks;
}

afterEach(() => jest.restoreAllMocks());

test('yields while the stream has no output', async () => {
  const chunks = await collectChunks();

  expect(chunks.filter((chunk) => chunk.length === 0).length).toBeGreaterThan(5);
});

test('loses no output across pauses', async () => {
  const zip = await JSZip.loadAsync(concatBytes(...(await collectChunks())));

  expect(await zip.file('a.txt').async('string')).toBe(CONTENT);
});
