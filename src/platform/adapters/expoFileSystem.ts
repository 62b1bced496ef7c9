import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileSystem } from '../FileSystem';
import { expoExternalStorage } from './expoExternalStorage';

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const expoFileSystem: FileSystem = {
  async writeCacheFile(fileName, chunks) {
    // File.write is not atomic, so the file gets its name only when complete.
    const partialFile = new File(Paths.cache, `${fileName}.partial`);
    const outputFile = new File(Paths.cache, fileName);
    partialFile.create({ overwrite: true });
    try {
      for await (const chunk of chunks) await partialFile.write(chunk, { append: true });
    } catch (error) {
      partialFile.delete();
      throw error;
    }
    await partialFile.move(outputFile, { overwrite: true });
    return outputFile.uri;
  },
  readFile: (uri) => new File(uri).bytes(),
  async openFile(uri) {
    const file = new File(uri);
    return { byteCount: file.size, readRange: (offset, byteCount) => readRange(file, offset, byteCount) };
  },
  deleteFile: async (uri) => new File(uri).delete(),
  getFreeByteCount: async () => Paths.availableDiskSpace,
  externalStorage: Platform.OS === 'android' ? expoExternalStorage : null,
};
