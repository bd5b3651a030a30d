import { addDays, formatDate, toCalendarDate } from './calendarDate';

/** An ISO 8601 date-time from the server, or epoch milliseconds. */
export type Timestamp = string | number;

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "9:12" or "9:12 AM", as the device's locale writes it. */
export function formatTime(timestamp: Timestamp): string {
  return timeFormat.format(new Date(timestamp));
}

/** "9:12" today, and "Mar 15, 9:12" on any other day. */
export function formatDateTime(timestamp: Timestamp, nowMs = Date.now()): string {
  const date = toCalendarDate(new Date(timestamp));
  const today = toCalendarDate(nowMs);
  const time = formatTime(timestamp);
  return date === today ? time : `${formatDate(date, today)}, ${time}`;
}

/** "Just now", "5 min ago", "3 h ago", "Yesterday" or "Mar 15". */
export function formatRelativeTime(timestamp: Timestamp, nowMs = Date.now()): string {
  const instant = new Date(timestamp);
  const elapsedMinutes = Math.floor((nowMs - instant.getTime()) / MINUTE_MS);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < MINUTES_PER_HOUR) return `${elapsedMinutes} min ago`;

  const date = toCalendarDate(instant);
  const today = toCalendarDate(nowMs);
  if (date === today) return `${Math.floor(elapsedMinutes / MINUTES_PER_HOUR)} h ago`;
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date, today);
}
