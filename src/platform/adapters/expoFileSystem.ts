import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileSystem } from '../FileSystem';
import { expoExternalStorage } from './expoExternalStorage';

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
  deleteFile: async (uri) => new File(uri).delete(),
  getFreeByteCount: async () => Paths.availableDiskSpace,
  externalStorage: Platform.OS === 'android' ? expoExternalStorage : null,
};
