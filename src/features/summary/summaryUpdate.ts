import type { Schemas } from '../../api/types';
import {
  getItem,
  listFilledKeys,
  normalizeText,
  type SummaryDraft,
  toSummary,
} from './summaryDraft';

/** Describes `draft` with what became of the deliverables and phases of the saved `baseDraft`. */
export function createSummaryUpdate(
  draft: SummaryDraft,
  baseDraft: SummaryDraft,
): Schemas['SummaryUpdate'] {
  const renamedPhases = listFilledKeys(draft, 'phases')
    .filter((key) => baseDraft.keys.phases.includes(key))
    .map((key) => ({
      oldName: normalizeText(getItem(baseDraft, key)),
      newName: normalizeText(getItem(draft, key)),
    }))
    .filter(({ oldName, newName }) => oldName !== newName);
  return {
    summary: toSummary(draft),
    deliverableIds: listFilledKeys(draft, 'deliverables'),
    removedDeliverableIds: baseDraft.keys.deliverables.filter(
      (key) => !draft.keys.deliverables.includes(key),
    ),
    renamedPhases,
  };
}
