import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../DocumentPicker';

export const expoDocumentPicker: DocumentPicker = {
  async pickFile() {
    // Under a MIME filter, Android disables valid CSV files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, byteCount: asset.size ?? new File(asset.uri).size };
  },
};
