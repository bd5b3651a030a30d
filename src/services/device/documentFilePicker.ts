import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../files';

export const documentFilePicker: FilePicker = {
  async pickFile(mimeType = '*/*') {
    const result = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    };
  },
};
