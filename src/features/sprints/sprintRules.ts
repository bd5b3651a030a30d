import type { Schemas } from '../../api/types';
import { addDays, type CalendarDate, getIsoWeekday } from '../../lib/calendarDate';

type Sprint = Schemas['ProjectSprint'];
type TaskCard = Schemas['TaskCard'];

export type SprintDates = Pick<Sprint, 'startDate' | 'endDate'>;

const DEFAULT_DAY_COUNT = 14;

export function findSprint(sprints: readonly Sprint[], id: string | null): Sprint | undefined {
  return sprints.find((sprint) => sprint.id === id);
}

export function findActiveSprint(sprints: readonly Sprint[]): Sprint | undefined {
  return sprints.find(({ state }) => state === 'active');
}

/** Returns the active sprint, or else the first planned one. `sprints` is in order of date. */
export function findCurrentSprint(sprints: readonly Sprint[]): Sprint | undefined {
  return findActiveSprint(sprints) ?? sprints.find(({ state }) => state === 'planned');
}

export function findNextSprint(sprints: readonly Sprint[], sprint: Sprint): Sprint | undefined {
  return sprints.find(({ state, startDate }) => state === 'planned' && startDate > sprint.endDate);
}

/** Both ends of a sprint are inclusive. */
export function findOverlappingSprint(
  sprints: readonly Sprint[],
  { startDate, endDate }: SprintDates,
): Sprint | undefined {
  return sprints.find((other) => other.startDate <= endDate && startDate <= other.endDate);
}

/** Returns the name and dates of a two-week sprint that follows the project's last one. */
export function suggestNextSprint(
  { sprints, workingWeekdays }: Pick<Schemas['ProjectDetail'], 'sprints' | 'workingWeekdays'>,
  today: CalendarDate,
): SprintDates & { name: string } {
  function findWorkingDate(date: CalendarDate, step: 1 | -1): CalendarDate {
    const isWorkingDay = workingWeekdays.includes(getIsoWeekday(date));
    return isWorkingDay ? date : findWorkingDate(addDays(date, step), step);
  }
  const lastDate = sprints.at(-1)?.endDate;
  const startDate = findWorkingDate(
    lastDate && lastDate >= today ? addDays(lastDate, 1) : today,
    1,
  );
  const endDate = findWorkingDate(addDays(startDate, DEFAULT_DAY_COUNT - 1), -1);
  const numbers = sprints.flatMap(({ name }) => /^Sprint (\d{1,4})$/.exec(name)?.[1] ?? []);
  const lastNumber = numbers.length > 0 ? Math.max(...numbers.map(Number)) : sprints.length;
  return { name: `Sprint ${lastNumber + 1}`, startDate, endDate };
}

/** An unfinished task that is in no sprint. */
export function isTaskUnplanned(task: TaskCard): boolean {
  return task.sprintId === null && task.status !== 'done';
}

export function listSprintTaskIds(tasks: readonly TaskCard[], sprintId: string): string[] {
  return tasks.filter((task) => task.sprintId === sprintId).map((task) => task.id);
}

/** Orders by due date, with undated tasks last. */
export function compareDueDates(first: TaskCard, second: TaskCard): number {
  if (first.dueDate === second.dueDate) return first.position - second.position;
  if (first.dueDate === null) return 1;
  return second.dueDate === null || first.dueDate < second.dueDate ? -1 : 1;
}

/** Returns only what the user changed, so that saving keeps a task that a teammate added. */
export function getTaskChanges(initialIds: readonly string[], ids: readonly string[]) {
  const initialIdSet = new Set(initialIds);
  const idSet = new Set(ids);
  return {
    addedTaskIds: ids.filter((id) => !initialIdSet.has(id)),
    removedTaskIds: initialIds.filter((id) => !idSet.has(id)),
  };
}
