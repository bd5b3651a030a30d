import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { uploadFile } from '../../api/fileTransfers';
import { createId } from '../../api/ids';
import type { PickedFile } from '../../services/files';
import { useServices } from '../../services/services';
import { triggerHaptic } from '../../ui';
import { analyzeDocument, cacheDocument, cancelDocument } from './documentQueries';
import { checkFile, describeUploadFailure, type Failure } from './failures';
import { useQuotaGuard } from './useQuotaGuard';

export interface Upload {
  documentId: string;
  file: PickedFile;
  sentFraction: number;
  failure: Failure | null;
}

/** Uploads a file and starts its analysis. Leaving the screen cancels an unfinished upload. */
export function useDocumentUpload() {
  const { fileTransfer } = useServices();
  const { handleQuotaError } = useQuotaGuard();
  const [upload, setUpload] = useState<Upload | null>(null);
  const request = useRef<{ documentId: string; controller: AbortController }>(null);

  function abandonRequest() {
    if (!request.current) return;
    request.current.controller.abort();
    // The file may have arrived. If this fails too, Projects offers to discard it.
    cancelDocument(request.current.documentId).catch(() => undefined);
    request.current = null;
  }
  useEffect(() => abandonRequest, []);

  async function sendFile(documentId: string, file: PickedFile) {
    const controller = new AbortController();
    const { signal } = controller;
    request.current = { documentId, controller };
    const showUpload = (sentFraction: number, failure: Failure | null = null) => {
      if (!signal.aborted) setUpload({ documentId, file, sentFraction, failure });
    };
    showUpload(0);
    try {
      const fields = { id: documentId };
      await uploadFile(fileTransfer, '/documents', {
        file,
        fields,
        signal,
        onProgress: showUpload,
      });
      cacheDocument(await analyzeDocument(documentId, signal));
      request.current = null;
      router.setParams({ documentId });
      setUpload(null);
    } catch (error) {
      if (signal.aborted) return;
      triggerHaptic('operationFailed');
      showUpload(0, describeUploadFailure(error));
      handleQuotaError(error, () => void sendFile(documentId, file));
    }
  }

  return {
    upload,
    startUpload(file: PickedFile): void {
      abandonRequest();
      const documentId = createId();
      const failure = checkFile(file);
      if (failure) setUpload({ documentId, file, sentFraction: 0, failure });
      else void sendFile(documentId, file);
    },
    /** Sends the same file under the same id, so that the server stores it once. */
    retryUpload(): void {
      if (upload) void sendFile(upload.documentId, upload.file);
    },
    cancelUpload(): void {
      abandonRequest();
      setUpload(null);
    },
  };
}
