import type { FileSystem } from '@/platform/FileSystem';

export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = decodeURIComponent(new URL(uri).hash.slice(1)).replace(/\.pdf$/, '.html');
  link.click();
}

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
  async openFile(uri) {
    const bytes = await browserFileSystem.readFile(uri);
    return {
      byteCount: bytes.length,
      readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
    };
  },
  deleteFile: async (uri) => URL.revokeObjectURL(uri.replace(/#.*/, '')),
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // Like Android, with the browser's downloads as the only directory.
  externalStorage: {
    pickDirectory: async () => ({ uri: 'downloads', name: 'Downloads' }),
    copyFile: downloadFile,
    listEntries: async () => [],
  },
};
