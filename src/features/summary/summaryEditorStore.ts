import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createId } from '../../api/ids';
import type { CalendarDate } from '../../lib/calendarDate';
import { type DateRange, hideSnackbar, showSnackbar, triggerHaptic } from '../../ui';
import {
  findInvalidKey,
  getItem,
  insertKey,
  isSectionFull,
  ITEM_LABELS,
  ITEM_NOUNS,
  normalizeText,
  removeKey,
  SCOPE_KEY,
  type SectionName,
  setItem,
  type SummaryDraft,
  TITLE_KEY,
} from './summaryDraft';

export const DEADLINE_KEY = 'deadline';

interface SummaryEditorState {
  draft: SummaryDraft;
  /** The version that `draft` started from. */
  baseDraft: SummaryDraft;
  /** The items that cannot be deleted. */
  protectedKeys: readonly string[];
  /** `id` changes on each request for the focus. */
  editing: { id: string; key: string; originalText: string } | null;
  /** The item, or `DEADLINE_KEY`, whose quote is open. */
  quoteKey: string | null;
  hasSubmitted: boolean;
}

export type SummaryEditorStore = StoreApi<SummaryEditorState>;

export function createSummaryEditorStore(draft: SummaryDraft): SummaryEditorStore {
  return createStore<SummaryEditorState>(() => ({
    draft,
    baseDraft: draft,
    protectedKeys: [],
    editing: null,
    quoteKey: null,
    hasSubmitted: false,
  }));
}

/** Returns a store that starts from `draft`, and follows it until the user edits. */
export function useSummaryEditorStore(draft: SummaryDraft): SummaryEditorStore {
  const [store] = useState(() => createSummaryEditorStore(draft));
  useEffect(() => {
    const state = store.getState();
    const isUntouched = state.draft === state.baseDraft && !state.editing && !state.quoteKey;
    if (isUntouched) store.setState({ draft, baseDraft: draft });
  }, [store, draft]);
  // A snackbar's Undo would change a store that no screen shows.
  useEffect(() => hideSnackbar, []);
  return store;
}

function updateDraft(store: SummaryEditorStore, update: (draft: SummaryDraft) => SummaryDraft) {
  store.setState(({ draft }) => ({ draft: update(draft) }));
}

export function setItemText(store: SummaryEditorStore, key: string, text: string): void {
  updateDraft(store, (draft) => setItem(draft, key, { ...getItem(draft, key), text }));
}

export function setPhaseDates(
  store: SummaryEditorStore,
  key: string,
  range: DateRange | null,
): void {
  const dates = { startDate: range?.start, endDate: range?.end };
  updateDraft(store, (draft) => setItem(draft, key, { ...getItem(draft, key), ...dates }));
}

export function setDeadline(store: SummaryEditorStore, deadline: CalendarDate | null): void {
  updateDraft(store, (draft) =>
    deadline === draft.deadline ? draft : { ...draft, deadline, deadlineCitation: null },
  );
}

export function startEditing(store: SummaryEditorStore, key: string): void {
  if (store.getState().editing?.key !== key) finishEditing(store);
  const originalText = getItem(store.getState().draft, key).text;
  store.setState({ editing: { id: createId(), key, originalText } });
}

/** Closes the open field. An item whose text was cleared counts as deleted. */
export function finishEditing(store: SummaryEditorStore): void {
  const { draft, editing } = store.getState();
  if (!editing) return;
  const isCleared = !normalizeText(getItem(draft, editing.key));
  if (isCleared) deleteItem(store, editing.key);
  store.setState({ editing: null });
}

function checkSectionCapacity(store: SummaryEditorStore, section: SectionName): boolean {
  const { draft } = store.getState();
  if (!isSectionFull(draft, section)) return true;
  const message = `A summary can have up to ${draft.keys[section].length} ${section}.`;
  showSnackbar({ message, tone: 'warning' });
  return false;
}

export function addItem(store: SummaryEditorStore, section: SectionName): void {
  finishEditing(store);
  if (!checkSectionCapacity(store, section)) return;
  const key = createId();
  updateDraft(store, (draft) => setItem(draft, key, { kind: section, text: '', citation: null }));
  updateDraft(store, (draft) => insertKey(draft, section, key, draft.keys[section].length));
  startEditing(store, key);
}

/** Deletes an item of a section and offers Undo. The title and the scope always stay. */
export function deleteItem(store: SummaryEditorStore, key: string): void {
  const { draft, editing, protectedKeys } = store.getState();
  const item = getItem(draft, key);
  const section = item.kind;
  if (section === TITLE_KEY || section === SCOPE_KEY) return;

  const text = normalizeText(item) || (editing?.key === key ? editing.originalText : '');
  setItemText(store, key, text);
  store.setState({ editing: null });
  if (protectedKeys.includes(key)) {
    triggerHaptic('operationRejected');
    showSnackbar({
      message: `This ${ITEM_NOUNS[section]} has work on it`,
      detail: 'To delete it with its outputs, open Deliverables.',
      tone: 'warning',
    });
    return;
  }

  const index = draft.keys[section].indexOf(key);
  updateDraft(store, (current) => removeKey(current, section, key));
  if (!text) return;
  const restoreItem = () => {
    if (checkSectionCapacity(store, section)) moveItem(store, key, index);
  };
  showSnackbar({
    message: `${ITEM_LABELS[section]} deleted`,
    action: { label: 'Undo', onPress: restoreItem },
  });
}

export function moveItem(store: SummaryEditorStore, key: string, index: number): void {
  const { kind } = getItem(store.getState().draft, key);
  if (kind === TITLE_KEY || kind === SCOPE_KEY) return;
  updateDraft(store, (draft) => insertKey(draft, kind, key, index));
}

/** Returns the draft to save, or null after focusing the first field that has an error. */
export function submitDraft(store: SummaryEditorStore): SummaryDraft | null {
  finishEditing(store);
  store.setState({ hasSubmitted: true });
  const { draft } = store.getState();
  const invalidKey = findInvalidKey(draft);
  triggerHaptic(invalidKey ? 'operationRejected' : 'submitAction');
  if (!invalidKey) return draft;
  startEditing(store, invalidKey);
  return null;
}
