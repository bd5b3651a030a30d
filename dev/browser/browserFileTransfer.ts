import axios from 'axios';

import type { FileTransfer } from '../../src/services/files';

const downloadUris: string[] = [];

/** Uploads through XMLHttpRequest, and saves a file where a phone opens the share sheet. */
export const browserFileTransfer: FileTransfer = {
  async upload({ url, headers, file, fields, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    const content = await fetch(file.uri);
    form.append('file', await content.blob(), file.name);

    const response = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    });
    return { status: response.status, body: response.data };
  },

  async download({ url, headers }) {
    const response = await axios.get<Blob>(url, { headers, responseType: 'blob' });
    const uri = URL.createObjectURL(response.data);
    downloadUris.push(uri);
    return uri;
  },

  async share({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },

  deleteCachedFiles() {
    for (const uri of downloadUris.splice(0)) URL.revokeObjectURL(uri);
  },
};
