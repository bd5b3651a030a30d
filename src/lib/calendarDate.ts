import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

import { formatCount } from './format';

/** A day without a time or a time zone, as `YYYY-MM-DD`. Compare two with `<` and `===`. */
export type CalendarDate = string;

export const DAY_MS = 24 * 60 * 60 * 1000;
export const DAYS_PER_WEEK = 7;

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

// ECMAScript parses a date-only string as UTC, so this arithmetic has no daylight saving shifts.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the days from `start` to `end`: negative when `end` is the earlier one. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDatePattern(date: CalendarDate, pattern: string): string {
  // A date-time string without an offset parses as local time, which is what `format` prints.
  return format(new Date(`${date}T12:00:00`), pattern);
}

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function getYearSuffix(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? '' : `, ${date.slice(0, 4)}`;
}

/** "Apr 23", or "Apr 23, 2028" outside the current year. */
export function formatDate(date: CalendarDate, today = getToday()): string {
  return formatDatePattern(date, 'MMM d') + getYearSuffix(date, today);
}

/** "Fri, Apr 23" */
export function formatDateWithWeekday(date: CalendarDate, today = getToday()): string {
  return formatDatePattern(date, 'EEE, MMM d') + getYearSuffix(date, today);
}

/** "Wednesday, March 17" */
export function formatLongDate(date: CalendarDate, today = getToday()): string {
  return formatDatePattern(date, 'EEEE, MMMM d') + getYearSuffix(date, today);
}

/** "Mar 15–26" or "Mar 22–Apr 2". Both ends are inclusive. */
export function formatDateRange(
  start: CalendarDate,
  end: CalendarDate,
  today = getToday(),
): string {
  if (start === end) return formatDate(start, today);
  if (!isSameYear(start, end)) {
    return [start, end].map((date) => formatDatePattern(date, 'MMM d, yyyy')).join('–');
  }
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  const endText = formatDatePattern(end, isSameMonth ? 'd' : 'MMM d');
  return `${formatDatePattern(start, 'MMM d')}–${endText}${getYearSuffix(end, today)}`;
}

/** Describes the due date of an unfinished task: "2 days late", "Today", "Fri" or "Mar 24". */
export function formatDueDate(dueDate: CalendarDate, today = getToday()): string {
  const remainingDays = countDaysBetween(today, dueDate);
  if (remainingDays < 0) return `${formatCount(-remainingDays, 'day')} late`;
  if (remainingDays === 0) return 'Today';
  if (remainingDays === 1) return 'Tomorrow';
  if (remainingDays < DAYS_PER_WEEK) return formatDatePattern(dueDate, 'EEE');
  return formatDate(dueDate, today);
}

/** Heads a group of past events: "Today", "Yesterday" or "Mon, Mar 15". */
export function formatDayHeading(date: CalendarDate, today = getToday()): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatDateWithWeekday(date, today);
}
