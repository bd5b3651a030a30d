import { AppState } from 'react-native';

import { api } from '../../api/client';
import { BLANK_DRAFT, findInvalidKey, hasSameContent, toSummary } from '../summary/summaryDraft';
import type { SummaryEditorStore } from '../summary/summaryEditorStore';
import { cacheDocument } from './documentQueries';
import { deleteDraft, readDraft, writeDraft } from './draftStore';

export const AUTOSAVE_DELAY_MS = 500;

export interface DraftAutosave {
  /** Saves what is pending, then stops. */
  stop(): void;
  /** Stops and deletes the draft, once it has become a project. */
  discard(): void;
}

/** Moves the edits of a document's summary to the server, where other devices find them. */
async function uploadDraft(documentId: string): Promise<void> {
  const draft = readDraft(documentId);
  if (!draft || findInvalidKey(draft)) return;
  const document = await api.put('/documents/{document_id}/summary', {
    path: { document_id: documentId },
    body: { summary: toSummary(draft) },
  });
  cacheDocument(document);
  if (readDraft(documentId) === draft) deleteDraft(documentId);
}

/** Saves edits on the device while the user types, and on the server when they leave. */
export function startDraftAutosave(
  store: SummaryEditorStore,
  id: string,
  isBlank: boolean,
): DraftAutosave {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function savePendingEdits() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    const { draft } = store.getState();
    if (isBlank && hasSameContent(draft, BLANK_DRAFT)) deleteDraft(id);
    else writeDraft(id, draft, isBlank);
  }

  function saveAndUploadDraft() {
    savePendingEdits();
    // After a failure the edits stay on the device, and the next visit sends them.
    if (!isBlank) uploadDraft(id).catch(() => undefined);
  }

  const unsubscribe = store.subscribe(({ draft, baseDraft }, previous) => {
    if (draft === previous.draft || draft === baseDraft) return;
    timer ??= setTimeout(savePendingEdits, AUTOSAVE_DELAY_MS);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') saveAndUploadDraft();
  });

  function stop() {
    unsubscribe();
    appStateSubscription.remove();
    saveAndUploadDraft();
  }

  return {
    stop,
    discard() {
      clearTimeout(timer);
      timer = undefined;
      deleteDraft(id);
      stop();
    },
  };
}
