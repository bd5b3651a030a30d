import { queryOptions } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

// Socket events report each stage at once. Polling covers a connection that has no socket.
const ANALYSIS_POLL_INTERVAL_MS = 2000;

export const documentListQueryOptions = queryOptions({
  queryKey: getUserKey('documents', 'list'),
  queryFn: ({ signal }) => api.get('/documents', { signal }),
  refetchInterval: ({ state }) =>
    !!state.data?.documents.some(isAnalyzing) && ANALYSIS_POLL_INTERVAL_MS,
});

export function getDocumentQueryOptions(documentId: string) {
  return queryOptions({
    queryKey: getUserKey('documents', documentId),
    queryFn: ({ signal }) =>
      api.get('/documents/{document_id}', { path: { document_id: documentId }, signal }),
    refetchInterval: ({ state }) => isAnalyzing(state.data) && ANALYSIS_POLL_INTERVAL_MS,
  });
}

function isAnalyzing(document: Schemas['DocumentOverview'] | undefined): boolean {
  return document?.status === 'analyzing';
}

export function cacheDocument(document: Schemas['DocumentDetail']): void {
  queryClient.setQueryData(getDocumentQueryOptions(document.id).queryKey, document);
  void refreshQueries(documentListQueryOptions.queryKey);
}

/** Removes from the cache a document that was deleted or has become a project. */
export function uncacheDocument(documentId: string): void {
  queryClient.removeQueries({ queryKey: getDocumentQueryOptions(documentId).queryKey });
  queryClient.setQueryData(
    documentListQueryOptions.queryKey,
    (list) => list && { documents: list.documents.filter(({ id }) => id !== documentId) },
  );
}

export function analyzeDocument(documentId: string, signal?: AbortSignal) {
  const path = { document_id: documentId };
  return api.post('/documents/{document_id}/analyze', { path, signal });
}

function ignoreMissingDocument(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

/** Deletes a document. It rejects with `analysis_finished` if that would waste a summary. */
export async function cancelDocument(documentId: string): Promise<void> {
  const path = { document_id: documentId };
  await api.post('/documents/{document_id}/cancel', { path }).catch(ignoreMissingDocument);
  uncacheDocument(documentId);
}

export async function deleteDocument(documentId: string): Promise<void> {
  const path = { document_id: documentId };
  await api.delete('/documents/{document_id}', { path }).catch(ignoreMissingDocument);
  uncacheDocument(documentId);
}
