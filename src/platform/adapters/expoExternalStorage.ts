import { Directory, File } from 'expo-file-system';

import type { DirectoryEntry, ExternalStorage } from '../FileSystem';

/** The name comes from Android's document id, which may start with a volume, as in `primary:Backups`. */
function toDirectoryEntry({ uri, name }: Directory | File): DirectoryEntry {
  return { uri, name: name.replace(/^[\w-]+:(?=.)/, '') };
}

export const expoExternalStorage: ExternalStorage = {
  async pickDirectory() {
    try {
      return toDirectoryEntry(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },
  copyFile: (fileUri, directoryUri) =>
    new File(fileUri).copy(new Directory(directoryUri), { overwrite: true }),
  listEntries: async (directoryUri) => new Directory(directoryUri).list().map(toDirectoryEntry),
};
