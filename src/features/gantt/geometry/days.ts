// The chart counts whole days from 1970-01-01, so no time zone affects a position.
import { addDays, type CalendarDate, DAY_MS, DAYS_PER_WEEK } from '../../../lib/calendarDate';

const EPOCH = '1970-01-01';
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

/** Both ends are inclusive. */
export interface DaySpan {
  startDay: number;
  endDay: number;
}

export function convertToDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function convertToDate(day: number): CalendarDate {
  return addDays(EPOCH, day);
}

/** Returns 0 for Sunday, up to 6 for Saturday. */
export function getWeekdayIndex(day: number): number {
  'worklet';
  return new Date(day * DAY_MS).getUTCDay();
}

/** Returns the last day on or before `day` whose weekday is `firstWeekdayIndex`. */
export function getWeekStart(day: number, firstWeekdayIndex: number): number {
  'worklet';
  return day - ((getWeekdayIndex(day) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function getMonthStart(day: number): number {
  'worklet';
  const wholeDay = Math.floor(day);
  return wholeDay - new Date(wholeDay * DAY_MS).getUTCDate() + 1;
}

export function isSameSpan(first: DaySpan, second: DaySpan): boolean {
  'worklet';
  return first.startDay === second.startDay && first.endDay === second.endDay;
}

function formatDay(day: number): string {
  'worklet';
  const date = new Date(day * DAY_MS);
  const monthName = MONTH_NAMES[date.getUTCMonth()];
  return `${WEEKDAY_NAMES[date.getUTCDay()]}, ${monthName} ${date.getUTCDate()}`;
}

/** "Mon, Mar 15 – Fri, Mar 19". A worklet cannot call date-fns. */
export function formatSpan({ startDay, endDay }: DaySpan): string {
  'worklet';
  return startDay === endDay
    ? formatDay(startDay)
    : `${formatDay(startDay)} – ${formatDay(endDay)}`;
}
