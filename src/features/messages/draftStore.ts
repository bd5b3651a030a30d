import { z } from 'zod';

import { createId } from '../../api/ids';
import { createUserStore } from '../../storage/userStores';
import { EMPTY_TEXT, type MentionText, replaceRange } from './mentionText';

/** `id` stays the same until the text is sent or cleared, so that a retry posts no copy. */
export type Draft = MentionText & { id: string };

const draftSchema = z.object({
  id: z.string(),
  text: z.string(),
  mentions: z.array(z.object({ userId: z.string(), start: z.number(), end: z.number() })),
});

/** A key is the id of the task, the project or the edited comment that the draft is for. */
const useDraftStore = createUserStore({
  name: 'messageDrafts',
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  initialState: { drafts: {} },
});

export function getDraft(key: string): Draft | undefined {
  return useDraftStore.getState().drafts[key];
}

export function useDraft(key: string): Draft | undefined {
  return useDraftStore((state) => state.drafts[key]);
}

export function discardDraft(key: string): void {
  const drafts = { ...useDraftStore.getState().drafts };
  delete drafts[key];
  useDraftStore.setState({ drafts });
}

export function saveDraft(key: string, { text, mentions }: MentionText): void {
  if (text === '') return discardDraft(key);
  const draft = { id: getDraft(key)?.id ?? createId(), text, mentions };
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

/** Text appended while `sent` was in flight starts a new draft. Any other edit keeps the draft. */
export function removeSentText(key: string, sent: Draft): void {
  const draft = getDraft(key);
  if (draft?.id !== sent.id || !draft.text.startsWith(sent.text)) return;
  discardDraft(key);
  saveDraft(key, replaceRange(draft, { start: 0, end: sent.text.length }, EMPTY_TEXT));
}
