/** Ordered by ISO weekday number, which is the index plus 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const MIN_RANGE_LENGTH = 3;

/** "Every day", "Mon–Fri", "Sun–Thu" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAY_NAMES.length) return 'Every day';
  const getName = (weekday: number) => WEEKDAY_NAMES[(weekday - 1) % 7]?.slice(0, 3);
  const [rangeStart, ...otherRangeStarts] = weekdays.filter(
    (weekday) => !weekdays.includes(weekday === 1 ? 7 : weekday - 1),
  );
  if (rangeStart && otherRangeStarts.length === 0 && weekdays.length >= MIN_RANGE_LENGTH) {
    return `${getName(rangeStart)}–${getName(rangeStart + weekdays.length - 1)}`;
  }
  return [...weekdays].sort().map(getName).join(', ');
}
