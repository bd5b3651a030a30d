import { z } from 'zod';

import { parseJson } from '../lib/parseJson';
import type { FileTransfer, PickedFile } from '../services/files';
import { ApiError, hasErrorCode } from './apiError';
import { buildUrl, runInSession, sendAuthorized } from './client';
import type { EndpointParameters, EndpointPath, PathParameters, ResponseBody } from './endpoints';

const UPLOAD_STALL_TIMEOUT_MS = 30_000;
const MAX_FILE_NAME_LENGTH = 80;

interface UrlParameters {
  path?: PathParameters;
  query?: object;
}

interface UploadOptions {
  file: PickedFile;
  /** Form fields. `fileName` is always added, because the file part carries a generated name. */
  fields?: Record<string, string>;
  /** Aborting rejects the upload with the code `canceled`. */
  signal?: AbortSignal;
  onProgress?(sentFraction: number): void;
}

interface ShareOptions {
  fileName: string;
  mimeType?: string;
}

/** Uploads a file as multipart form data. It times out only when it stops progressing. */
export async function uploadFile<Path extends EndpointPath<'post'>>(
  fileTransfer: FileTransfer,
  template: Path,
  options: EndpointParameters<'post', Path> & UploadOptions,
): Promise<ResponseBody<'post', Path>> {
  const { file, fields, signal, onProgress } = options;
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) abortUpload();

  function convertError(error: unknown): ApiError {
    if (signal?.aborted) return new ApiError('canceled', 'The upload was canceled');
    if (!controller.signal.aborted) return new ApiError('network_error', String(error));
    return new ApiError('timeout', `The upload made no progress for ${UPLOAD_STALL_TIMEOUT_MS} ms`);
  }

  return sendAuthorized(async (headers) => {
    try {
      const { status, body } = await fileTransfer.upload({
        url: buildUrl(template, options as UrlParameters),
        headers,
        file,
        fields: { fileName: file.name, ...fields },
        signal: controller.signal,
        onProgress(sentFraction) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
          onProgress?.(sentFraction);
        },
      });
      return { status, data: parseJson(body, z.unknown()) as ResponseBody<'post', Path> };
    } catch (error) {
      throw convertError(error);
    } finally {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortUpload);
    }
  });
}

/** Makes a name that another user chose safe as one path segment, keeping its extension. */
function sanitizeFileName(fileName: string): string {
  // expo-file-system leaves `[`, `]` and `^` unescaped in a URI, which Android then refuses.
  const safeName = fileName.replace(/[\u0000-\u001f/\\:*?"<>|%#[\]^]/g, '_');
  return [...safeName].slice(-MAX_FILE_NAME_LENGTH).join('').replace(/^\.+/, '') || 'file';
}

/** Downloads a file with the user's token and opens the share sheet for it. */
export async function shareFile<Path extends EndpointPath<'get'>>(
  fileTransfer: FileTransfer,
  template: Path,
  options: EndpointParameters<'get', Path> & ShareOptions,
): Promise<void> {
  const url = buildUrl(template, options as UrlParameters);
  const fileName = sanitizeFileName(options.fileName);
  let uri: string;
  try {
    uri = await runInSession((headers) => fileTransfer.download({ url, headers, fileName }));
  } catch (error) {
    if (hasErrorCode(error, 'canceled')) {
      // The file was written after the end of the session had deleted the others.
      fileTransfer.deleteCachedFiles();
      throw error;
    }
    // The native download reports a refusal and a lost connection in the same way.
    throw new ApiError('download_failed', String(error));
  }
  await fileTransfer.share({ uri, name: fileName, mimeType: options.mimeType });
}
