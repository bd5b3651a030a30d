import type { Schemas } from '../../api/types';
import { createCandidate, type TaskCandidate } from '../tasks/taskSearch';
import { compareDueDates, isTaskUnplanned, type SprintDates } from './sprintRules';

type TaskCard = Schemas['TaskCard'];

/**
 * Lists the chosen tasks, then those without a sprint, then the rest, each by due date. A task
 * that was done in another sprint is left out, because it is that sprint's record.
 */
export function listSprintCandidates(
  tasks: readonly TaskCard[],
  sprintId: string,
  chosenIds: readonly string[],
): TaskCandidate[] {
  const chosenIdSet = new Set(chosenIds);
  function getRank(task: TaskCard): number {
    if (chosenIdSet.has(task.id)) return 0;
    if (task.status === 'done') return 3;
    return task.sprintId === null ? 1 : 2;
  }
  return tasks
    .filter((task) => task.status !== 'done' || [null, sprintId].includes(task.sprintId))
    .sort((first, second) => getRank(first) - getRank(second) || compareDueDates(first, second))
    .map(createCandidate);
}

/** Returns the unfinished tasks without a sprint that are due between the dates. */
export function listDueTaskIds(tasks: readonly TaskCard[], dates: SprintDates): string[] {
  return tasks
    .filter(isTaskUnplanned)
    .filter(({ dueDate }) => dueDate && dates.startDate <= dueDate && dueDate <= dates.endDate)
    .map(({ id }) => id);
}
