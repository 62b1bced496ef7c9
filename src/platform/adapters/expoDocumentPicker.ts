import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../DocumentPicker';

/** In Expo Go on Android, expo-file-system has no access to the copy that the picker makes. */
const USES_PICKER_COPY = Platform.OS !== 'android';

async function copyToCache(uri: string): Promise<string> {
  const cacheFile = new File(Paths.cache, randomUUID());
  await new File(uri).copy(cacheFile, { overwrite: true });
  return cacheFile.uri;
}

export const expoDocumentPicker: DocumentPicker = {
  async pickFile(maximumByteCount) {
    // Under a MIME filter, Android disables valid CSV files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: USES_PICKER_COPY });
    const asset = assets?.[0];
    if (!asset) return null;
    const isOversized = (asset.size ?? 0) > maximumByteCount;
    const uri = USES_PICKER_COPY || isOversized ? asset.uri : await copyToCache(asset.uri);
    return { uri, name: asset.name, byteCount: asset.size ?? new File(uri).size };
  },
};
