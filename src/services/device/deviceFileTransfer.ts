import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '../files';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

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
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    return file.uri;
  },

  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
