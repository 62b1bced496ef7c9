import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileSystem } from '@/platform/FileSystem';

/** Uses file paths as URIs. */
export function createNodeFileSystem(cacheDirectory: string): FileSystem {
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
  };
}
