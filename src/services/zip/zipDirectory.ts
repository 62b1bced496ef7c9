import { concatBytes } from '@noble/hashes/utils.js';
import JSZip, { type JSZipObject } from 'jszip';

import type { ReadableFile } from '@/platform/FileSystem';

/** Sizes and field offsets of the zip format's end of central directory record. */
const END_RECORD = {
  signature: 0x06054b50,
  byteCount: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directoryByteCount: 12,
  directoryOffset: 16,
};
/** Sizes and field offsets of a central directory record and of a local file header. */
const DIRECTORY_RECORD = {
  byteCount: 46,
  compressedSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  entryOffset: 42,
};
const LOCAL_HEADER = { byteCount: 30, nameLength: 26, extraLength: 28 };

/** The central directory, the end record and any comment must fit in this many bytes at the end of the file. */
const MAXIMUM_TAIL_BYTE_COUNT = 512_000;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns the central directory record of each entry, by name. Throws a RangeError on a malformed file. */
export async function readZipDirectory(file: ReadableFile): Promise<Map<string, Uint8Array>> {
  const tailByteCount = Math.min(file.byteCount, MAXIMUM_TAIL_BYTE_COUNT);
  const tail = await file.readRange(file.byteCount - tailByteCount, tailByteCount);
  const view = createView(tail);
  let endOffset = tail.length - END_RECORD.byteCount;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;

  const records = new Map<string, Uint8Array>();
  let offset = endOffset - view.getUint32(endOffset + END_RECORD.directoryByteCount, true);
  while (offset < endOffset) {
    const nameOffset = offset + DIRECTORY_RECORD.byteCount;
    const extraOffset = nameOffset + view.getUint16(offset + DIRECTORY_RECORD.nameLength, true);
    const commentOffset = extraOffset + view.getUint16(offset + DIRECTORY_RECORD.extraLength, true);
    const nextOffset = commentOffset + view.getUint16(offset + DIRECTORY_RECORD.commentLength, true);
    records.set(
      new TextDecoder().decode(tail.subarray(nameOffset, extraOffset)),
      tail.subarray(offset, nextOffset),
    );
    offset = nextOffset;
  }
  return records;
}

function buildSingleEntryZip(entryBytes: Uint8Array, directoryRecord: Uint8Array): Uint8Array {
  const relocatedRecord = directoryRecord.slice();
  createView(relocatedRecord).setUint32(DIRECTORY_RECORD.entryOffset, 0, true);
  const endRecord = new Uint8Array(END_RECORD.byteCount);
  const view = createView(endRecord);
  view.setUint32(0, END_RECORD.signature, true);
  view.setUint16(END_RECORD.diskEntryCount, 1, true);
  view.setUint16(END_RECORD.entryCount, 1, true);
  view.setUint32(END_RECORD.directoryByteCount, relocatedRecord.length, true);
  view.setUint32(END_RECORD.directoryOffset, entryBytes.length, true);
  return concatBytes(entryBytes, relocatedRecord, endRecord);
}

/**
 * Passes one entry to jszip as a zip of its own. Given a whole file, jszip needs it in memory and visits
 * every byte in one synchronous loop, which blocks the thread for seconds on a large archive.
 */
export async function loadZipEntry(
  file: ReadableFile,
  directoryRecord: Uint8Array,
  maximumByteCount: number,
): Promise<JSZipObject> {
  const record = createView(directoryRecord);
  const entryOffset = record.getUint32(DIRECTORY_RECORD.entryOffset, true);
  const compressedSize = record.getUint32(DIRECTORY_RECORD.compressedSize, true);
  if (compressedSize > maximumByteCount) {
    throw new RangeError(
      `Zip entry too large: compressedSize=${compressedSize}, maximumByteCount=${maximumByteCount}`,
    );
  }
  const header = createView(await file.readRange(entryOffset, LOCAL_HEADER.byteCount));
  const headerByteCount =
    LOCAL_HEADER.byteCount +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const entryBytes = await file.readRange(entryOffset, headerByteCount + compressedSize);

  const zip = await JSZip.loadAsync(buildSingleEntryZip(entryBytes, directoryRecord));
  const [entry] = Object.values(zip.files);
  if (!entry) throw new RangeError(`Zip entry not found: entryOffset=${entryOffset}`);
  return entry;
}
