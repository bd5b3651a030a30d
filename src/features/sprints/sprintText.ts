import { z } from 'zod';

import { ApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { type CalendarDate, countDaysBetween, formatDateRange } from '../../lib/calendarDate';
import { formatCount, formatNumber } from '../../lib/format';
import { findActiveSprint, type SprintDates } from './sprintRules';

type Sprint = Schemas['ProjectSprint'];

export const DATE_ORDER_MESSAGE = 'The end date can’t be before the start date.';

export const SPRINT_STATE_LABELS: Record<Schemas['SprintState'], string> = {
  planned: 'Planned',
  active: 'Active',
  closed: 'Closed',
};

const otherSprintSchema = z.object({
  name: z.string(),
  startDate: z.string(),
  endDate: z.string(),
});

/** "Mar 15–26" */
export function formatSprintDates({ startDate, endDate }: SprintDates): string {
  return formatDateRange(startDate, endDate);
}

export function describeActiveSprint(sprints: readonly Sprint[]): string {
  return findActiveSprint(sprints)?.name ?? 'No active sprint';
}

export function describeOverlap(other: SprintDates & { name: string }): string {
  return `These dates overlap ${other.name} (${formatSprintDates(other)}).`;
}

export function describeBlockedStart(activeSprint: { name: string }): string {
  return `Close ${activeSprint.name} first. One sprint is active at a time.`;
}

/** Names the other sprint when the server's refusal does. */
export function getSprintErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    const other = otherSprintSchema.safeParse(error.details).data;
    if (other && error.code === 'sprint_overlap') return describeOverlap(other);
    if (other && error.code === 'another_sprint_active') return describeBlockedStart(other);
  }
  return getErrorMessage(error);
}

function describeTimeLeft({ endDate }: Sprint, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, endDate);
  if (dayCount === 0) return 'Last day';
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `${days} left` : `Ended ${days} ago`;
}

/** "Mar 15–26 · 9 days left · 0 of 7 done" */
export function describeSprint(
  sprint: Sprint,
  tasks: readonly Schemas['TaskCard'][],
  today: CalendarDate,
): string {
  const { state, startDate, endDate, carriedOverCount } = sprint;
  const taskCount = tasks.length + carriedOverCount;
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  const progress =
    state === 'planned'
      ? formatCount(taskCount, 'task')
      : `${formatNumber(doneCount)} of ${formatNumber(taskCount)} done`;
  const parts = [
    formatDateRange(startDate, endDate, today),
    state === 'active' && describeTimeLeft(sprint, today),
    taskCount > 0 ? progress : 'No tasks',
    carriedOverCount > 0 && `${formatNumber(carriedOverCount)} carried over`,
  ];
  return parts.filter(Boolean).join(' · ');
}
