import type { Schemas } from '../../api/types';
import { countDaysBetween, formatDate, formatDateRange } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';

export function describeDates({ startDate, dueDate }: Schemas['TaskSchedule']): string {
  if (startDate && dueDate) return formatDateRange(startDate, dueDate);
  if (dueDate) return `Due ${formatDate(dueDate)}`;
  return startDate ? `From ${formatDate(startDate)}` : 'No dates';
}

/** "3 days later" or "1 day earlier". Undefined when the dates are equal or one is missing. */
export function describeShift(
  previousDate: string | null,
  date: string | null,
): string | undefined {
  if (!previousDate || !date || previousDate === date) return undefined;
  const dayCount = countDaysBetween(previousDate, date);
  return `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'later' : 'earlier'}`;
}

export function describeSkippedTasks(skippedCount: number): string | undefined {
  if (skippedCount === 0) return undefined;
  return `Kept ${formatCount(skippedCount, 'task')} that had changed since.`;
}

export function describeRebalancing(reassignedCount: number | undefined): string {
  if (reassignedCount === undefined) return 'Tasks that haven’t started can change hands.';
  if (reassignedCount === 0) return 'Found no better split, so everyone keeps their tasks.';
  return `Gives ${formatCount(reassignedCount, 'task')} a new assignee.`;
}
