import { z } from 'zod';

import { fieldLimits } from '../../api/generated/fieldLimits';
import { createId } from '../../api/ids';
import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';

export const SECTION_NAMES = ['goals', 'deliverables', 'risks', 'phases'] as const;
export const TITLE_KEY = 'title';
export const SCOPE_KEY = 'scope';

export type SectionName = (typeof SECTION_NAMES)[number];
export type ItemKind = typeof TITLE_KEY | typeof SCOPE_KEY | SectionName;

const citationSchema = z.object({
  page: z.number().nullable(),
  quote: z.string().nullable(),
  contextBefore: z.string().nullable(),
  contextAfter: z.string().nullable(),
});

const draftItemSchema = z.object({
  kind: z.enum([TITLE_KEY, SCOPE_KEY, ...SECTION_NAMES]),
  text: z.string(),
  citation: citationSchema.nullable(),
  startDate: z.string().nullish(),
  endDate: z.string().nullish(),
});

/** A summary while it is edited. Texts are stored by key, so that typing changes no list. */
export const summaryDraftSchema = z.object({
  items: z.record(z.string(), draftItemSchema),
  keys: z.record(z.enum(SECTION_NAMES), z.array(z.string())),
  deadline: z.string().nullable(),
  deadlineCitation: citationSchema.nullable(),
});

export type DraftItem = z.infer<typeof draftItemSchema>;
export type SummaryDraft = z.infer<typeof summaryDraftSchema>;
type Citation = Schemas['Citation'];

const NO_CITATION: Citation = { page: null, quote: null, contextBefore: null, contextAfter: null };

const MAX_TEXT_LENGTHS: Record<ItemKind, number> = {
  title: fieldLimits.ProjectSummary.title.maxLength,
  scope: fieldLimits.ProjectSummary.scope.maxLength,
  goals: fieldLimits.SummaryItem.text.maxLength,
  deliverables: fieldLimits.SummaryItem.text.maxLength,
  risks: fieldLimits.SummaryItem.text.maxLength,
  phases: fieldLimits.Phase.name.maxLength,
};

export const ITEM_NOUNS: Record<ItemKind, string> = {
  title: 'title',
  scope: 'scope',
  goals: 'goal',
  deliverables: 'deliverable',
  risks: 'risk',
  phases: 'phase',
};

export const ITEM_LABELS: Record<ItemKind, string> = {
  title: 'Title',
  scope: 'Scope',
  goals: 'Goal',
  deliverables: 'Deliverable',
  risks: 'Risk',
  phases: 'Phase',
};

export const BLANK_DRAFT: SummaryDraft = {
  items: {
    [TITLE_KEY]: { kind: TITLE_KEY, text: '', citation: null },
    [SCOPE_KEY]: { kind: SCOPE_KEY, text: '', citation: null },
  },
  keys: { goals: [], deliverables: [], risks: [], phases: [] },
  deadline: null,
  deadlineCitation: null,
};

function pickCitation({ page, quote, contextBefore, contextAfter }: Citation): Citation | null {
  return page === null ? null : { page, quote, contextBefore, contextAfter };
}

/** In a saved summary, a deliverable's key is the id of its row. */
export function createDraft(
  summary: Schemas['ProjectSummary'],
  deliverableIds: string[] = [],
): SummaryDraft {
  const items: SummaryDraft['items'] = {
    [TITLE_KEY]: { kind: TITLE_KEY, text: summary.title, citation: summary.titleCitation },
    [SCOPE_KEY]: { kind: SCOPE_KEY, text: summary.scope, citation: summary.scopeCitation },
  };
  function addItem(item: DraftItem, key = createId()): string {
    items[key] = item;
    return key;
  }
  function addSection(kind: Exclude<SectionName, 'phases'>, ids: string[] = []): string[] {
    return summary[kind].map((item, index) =>
      addItem({ kind, text: item.text, citation: pickCitation(item) }, ids[index]),
    );
  }
  const keys = {
    goals: addSection('goals'),
    deliverables: addSection('deliverables', deliverableIds),
    risks: addSection('risks'),
    phases: summary.phases.map(({ name, startDate, endDate, ...phase }) =>
      addItem({ kind: 'phases', text: name, citation: pickCitation(phase), startDate, endDate }),
    ),
  };
  return { items, keys, deadline: summary.deadline, deadlineCitation: summary.deadlineCitation };
}

export function getItem(draft: SummaryDraft, key: string): DraftItem {
  const item = draft.items[key];
  if (!item) throw new Error(`The draft has no item with key ${key}`);
  return item;
}

/** Returns the text to save. Only the scope keeps its line breaks. */
export function normalizeText({ kind, text }: DraftItem): string {
  return kind === SCOPE_KEY ? text.trim() : text.trim().replace(/\s+/g, ' ');
}

/** Returns the keys of the items in `section` that have text. */
export function listFilledKeys(draft: SummaryDraft, section: SectionName): string[] {
  return draft.keys[section].filter((key) => normalizeText(getItem(draft, key)));
}

export function toSummary(draft: SummaryDraft): Schemas['ProjectSummary'] {
  const listItems = (section: SectionName) =>
    listFilledKeys(draft, section).map((key) => getItem(draft, key));
  const toSummaryItem = (item: DraftItem) => ({
    ...(item.citation ?? NO_CITATION),
    text: normalizeText(item),
  });
  const title = getItem(draft, TITLE_KEY);
  const scope = getItem(draft, SCOPE_KEY);
  return {
    title: normalizeText(title),
    titleCitation: title.citation,
    scope: normalizeText(scope),
    scopeCitation: normalizeText(scope) ? scope.citation : null,
    goals: listItems('goals').map(toSummaryItem),
    deliverables: listItems('deliverables').map(toSummaryItem),
    risks: listItems('risks').map(toSummaryItem),
    phases: listItems('phases').map((item, order) => ({
      ...(item.citation ?? NO_CITATION),
      name: normalizeText(item),
      order,
      startDate: item.startDate ?? null,
      endDate: item.endDate ?? null,
    })),
    deadline: draft.deadline,
    deadlineCitation: draft.deadlineCitation,
  };
}

export function hasSameContent(first: SummaryDraft, second: SummaryDraft): boolean {
  return first === second || JSON.stringify(toSummary(first)) === JSON.stringify(toSummary(second));
}

export function getItemError(item: DraftItem): string | undefined {
  const text = normalizeText(item);
  if (item.kind === TITLE_KEY && !text) return 'Give the project a title.';
  const maxLength = MAX_TEXT_LENGTHS[item.kind];
  // The server counts code points, where `length` counts UTF-16 units.
  if ([...text].length <= maxLength) return undefined;
  return `Keep the ${ITEM_NOUNS[item.kind]} to ${formatNumber(maxLength)} characters.`;
}

/** Returns the key of the topmost item that the server would refuse. */
export function findInvalidKey(draft: SummaryDraft): string | undefined {
  const keys = [TITLE_KEY, SCOPE_KEY, ...SECTION_NAMES.flatMap((section) => draft.keys[section])];
  return keys.find((key) => getItemError(getItem(draft, key)));
}

export function isSectionFull(draft: SummaryDraft, section: SectionName): boolean {
  return draft.keys[section].length >= fieldLimits.ProjectSummary[section].maxItems;
}

export function setItem(draft: SummaryDraft, key: string, item: DraftItem): SummaryDraft {
  return { ...draft, items: { ...draft.items, [key]: item } };
}

/** Puts `key` at `index` of `section`, moving it if it is already there. */
export function insertKey(
  draft: SummaryDraft,
  section: SectionName,
  key: string,
  index: number,
): SummaryDraft {
  const keys = draft.keys[section].filter((otherKey) => otherKey !== key);
  keys.splice(index, 0, key);
  return { ...draft, keys: { ...draft.keys, [section]: keys } };
}

/** Takes `key` out of `section`. Its item stays in `items`, for Undo. */
export function removeKey(draft: SummaryDraft, section: SectionName, key: string): SummaryDraft {
  const keys = draft.keys[section].filter((otherKey) => otherKey !== key);
  return { ...draft, keys: { ...draft.keys, [section]: keys } };
}
