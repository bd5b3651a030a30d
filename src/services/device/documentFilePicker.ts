import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../files';

let isPicking = false;

export const documentFilePicker: FilePicker = {
  async pickFile(mimeType = '*/*') {
    // A double tap must not fail: the native module rejects a call while its picker is open.
    if (isPicking) return null;
    isPicking = true;
    const result = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true }).finally(
      () => {
        isPicking = false;
      },
    );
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
