import { z } from 'zod';

import { createUserStore } from '../../storage/userStores';
import { type SummaryDraft, summaryDraftSchema } from '../summary/summaryDraft';

/**
 * The summaries that exist only on this device, by id: blank ones, and edits to a document's
 * summary that the server has not received.
 */
export const useDraftStore = createUserStore({
  name: 'summaryDrafts',
  schema: z.object({
    drafts: z.record(z.string(), z.object({ isBlank: z.boolean(), draft: summaryDraftSchema })),
  }),
  initialState: { drafts: {} },
});

export function readDraft(id: string): SummaryDraft | undefined {
  return useDraftStore.getState().drafts[id]?.draft;
}

export function writeDraft(id: string, draft: SummaryDraft, isBlank: boolean): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: { isBlank, draft } } }));
}

export function deleteDraft(id: string): void {
  const { [id]: deletedDraft, ...drafts } = useDraftStore.getState().drafts;
  if (deletedDraft) useDraftStore.setState({ drafts });
}
