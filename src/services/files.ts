export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Opens the system picker, limited to `mimeType` if given. Resolves to null on cancel. */
  pickFile(mimeType?: string): Promise<PickedFile | null>;
}

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart part named `file`. */
  file: PickedFile;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentFraction: number): void;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Moves bytes only. Features call `uploadFile` and `shareFile` in `src/api/fileTransfers.ts`. */
export interface FileTransfer {
  /** Resolves for every HTTP status, and rejects when there is no response. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Resolves to the local file's URI, and rejects on any failure. */
  download(request: DownloadRequest): Promise<string>;
  share(file: { uri: string; name: string; mimeType?: string }): Promise<void>;
  /** Deletes the files that `download` saved, and the copies that `FilePicker` made. */
  deleteCachedFiles(): void;
}
