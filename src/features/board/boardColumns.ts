import type { Schemas } from '../../api/types';
import { compareText } from '../../lib/compareText';
import { createSearchMatcher, normalizeSearchText } from '../../lib/search';
import { TASK_STATUSES } from '../tasks/taskRules';

type TaskCard = Schemas['TaskCard'];

export type BoardColumns = Record<Schemas['TaskStatus'], TaskCard[]>;

export interface BoardFilter {
  /** Undefined shows everyone's tasks, and null the unassigned ones. */
  assigneeId?: string | null;
  /** Undefined shows every sprint's tasks, and null those without a sprint. */
  sprintId?: string | null;
  query: string;
}

export const EMPTY_FILTER: BoardFilter = { query: '' };

export function isFilterActive({ assigneeId, sprintId, query }: BoardFilter): boolean {
  return assigneeId !== undefined || sprintId !== undefined || query !== '';
}

// Normalizing every title again on each keystroke would dominate a search of a large board.
const searchTextsByTask = new WeakMap<TaskCard, string>();

function getSearchText(task: TaskCard): string {
  const text = searchTextsByTask.get(task) ?? normalizeSearchText(`${task.title} ${task.phase}`);
  searchTextsByTask.set(task, text);
  return text;
}

function compareTasks(first: TaskCard, second: TaskCard): number {
  return first.position - second.position || compareText(first.id, second.id);
}

/** Returns the tasks by status, in board order. */
export function buildColumns(tasks: readonly TaskCard[]): BoardColumns {
  const columns: BoardColumns = { todo: [], in_progress: [], review: [], done: [] };
  for (const task of tasks) columns[task.status].push(task);
  for (const column of Object.values(columns)) column.sort(compareTasks);
  return columns;
}

export function filterColumns(columns: BoardColumns, filter: BoardFilter): BoardColumns {
  if (!isFilterActive(filter)) return columns;
  const { assigneeId, sprintId, query } = filter;
  const matchesQuery = createSearchMatcher(query);
  const matchesFilter = (task: TaskCard) =>
    (assigneeId === undefined || task.assigneeId === assigneeId) &&
    (sprintId === undefined || task.sprintId === sprintId) &&
    (query === '' || matchesQuery(getSearchText(task)));
  const filteredColumns = { ...columns };
  for (const status of TASK_STATUSES)
    filteredColumns[status] = columns[status].filter(matchesFilter);
  return filteredColumns;
}

/**
 * Returns the position that inserts the task `taskId` before `column[index]`, or undefined if it is
 * already there or the column is empty.
 */
export function getInsertionPosition(
  column: readonly TaskCard[],
  index: number,
  taskId: string,
): number | undefined {
  const previous = column[index - 1];
  const next = column[index];
  if (previous?.id === taskId || next?.id === taskId) return undefined;
  if (previous && next) return (previous.position + next.position) / 2;
  if (previous) return previous.position + 1;
  return next && next.position - 1;
}
