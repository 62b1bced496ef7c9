import type { FileSystem } from '@/platform/FileSystem';

/** Keeps files as blobs. A URI's fragment holds the file name. */
export const browserFileSystem: FileSystem = {
  async writeCacheFile(fileName, chunks) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(chunk.slice());
    return `${URL.createObjectURL(new Blob(parts))}#${encodeURIComponent(fileName)}`;
  },
  async readFile(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
};
