import { concatBytes } from '@noble/hashes/utils.js';

const OPENING_TEXT = '[\n';
const SEPARATOR_TEXT = ',\n';
const CLOSING_TEXT = '\n]';
const LINE_FEED = 0x0a;

/** Joins batches of lines into one JSON array that has a row on each line. */
export function joinRowBatches(batches: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const encoder = new TextEncoder();
  const separatedBatches = batches.flatMap((batch) => [encoder.encode(SEPARATOR_TEXT), batch]).slice(1);
  return concatBytes(encoder.encode(OPENING_TEXT), ...separatedBatches, encoder.encode(CLOSING_TEXT));
}

/** Splits content at line ends into JSON arrays of about batchByteCount bytes each. */
export function* splitRowBatches(
  content: Uint8Array,
  batchByteCount: number,
): Generator<{ json: string; endOffset: number }> {
  const decoder = new TextDecoder();
  const rowsEndOffset = content.length - CLOSING_TEXT.length;
  let startOffset = OPENING_TEXT.length;
  while (startOffset < rowsEndOffset) {
    const lineEndOffset = content.indexOf(LINE_FEED, startOffset + batchByteCount);
    const endOffset = lineEndOffset === -1 ? rowsEndOffset : lineEndOffset;
    const lines = decoder.decode(content.subarray(startOffset, endOffset));
    yield { json: `[${lines.endsWith(',') ? lines.slice(0, -1) : lines}]`, endOffset };
    startOffset = endOffset + 1;
  }
}
