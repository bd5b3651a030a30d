import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '../files';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// expo-document-picker copies each picked file to this directory, on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFileTransfer: FileTransfer = {
  upload: ({ url, headers, file, fields, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  async download({ url, headers, fileName }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    return file.uri;
  },

  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  deleteCachedFiles() {
    for (const name of [DOWNLOAD_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
