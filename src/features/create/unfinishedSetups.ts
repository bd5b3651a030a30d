import type { Schemas } from '../../api/types';
import { getItem, normalizeText, type SummaryDraft, TITLE_KEY } from '../summary/summaryDraft';

export interface UnfinishedSetup {
  id: string;
  status: Schemas['DocumentStatus'] | 'blank';
  title: string;
  detail: string;
}

type StoredDrafts = Record<string, { isBlank: boolean; draft: SummaryDraft }>;

const STATUS_TEXTS: Record<UnfinishedSetup['status'], string> = {
  blank: 'Draft on this device',
  uploaded: 'Not analyzed yet',
  analyzing: 'Analyzing…',
  failed: 'Couldn’t read this document',
  done: 'Summary ready to review',
};

/** Lists the documents, then the blank drafts, newest first. A title edited here takes precedence. */
export function listUnfinishedSetups(
  documents: Schemas['DocumentOverview'][],
  drafts: StoredDrafts,
): UnfinishedSetup[] {
  function createSetup(id: string, status: UnfinishedSetup['status'], savedTitle: string) {
    const draft = drafts[id]?.draft;
    const title = (draft && normalizeText(getItem(draft, TITLE_KEY))) || savedTitle;
    return { id, status, title, detail: STATUS_TEXTS[status] };
  }
  const blankIds = Object.keys(drafts).filter((id) => drafts[id]?.isBlank);
  return [
    ...documents.map(({ id, status, title, fileName }) =>
      createSetup(id, status, title ?? fileName),
    ),
    ...blankIds.reverse().map((id) => createSetup(id, 'blank', 'Untitled project')),
  ];
}
