import { copyFile, open, readdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExternalStorage, FileSystem } from '@/platform/FileSystem';

function createNodeExternalStorage(pickedDirectory: string): ExternalStorage {
  return {
    pickDirectory: async () => ({ uri: pickedDirectory, name: path.basename(pickedDirectory) }),
    copyFile: (fileUri, directoryUri) => copyFile(fileUri, path.join(directoryUri, path.basename(fileUri))),
    async listEntries(directoryUri) {
      const names = await readdir(directoryUri);
      return names.map((name) => ({ uri: path.join(directoryUri, name), name }));
    },
  };
}

async function readRange(filePath: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Uses file paths as URIs. The directory picker returns externalDirectory; without it, there is none. */
export function createNodeFileSystem(cacheDirectory: string, externalDirectory?: string): FileSystem {
  return {
    async writeCacheFile(fileName, chunks) {
      const outputPath = path.join(cacheDirectory, fileName);
      const partialPath = `${outputPath}.partial`;
      try {
        await writeFile(partialPath, chunks);
        await rename(partialPath, outputPath);
        return outputPath;
      } finally {
        await rm(partialPath, { force: true });
      }
    },
    readFile: async (uri) => new Uint8Array(await readFile(uri)),
    openFile: async (uri) => ({
      byteCount: (await stat(uri)).size,
      readRange: (offset, byteCount) => readRange(uri, offset, byteCount),
    }),
    deleteFile: (uri) => rm(uri),
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(cacheDirectory);
      return bavail * bsize;
    },
    externalStorage: externalDirectory ? createNodeExternalStorage(externalDirectory) : null,
  };
}
