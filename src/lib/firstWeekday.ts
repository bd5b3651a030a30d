import { getCalendars, Weekday } from 'expo-localization';

/** Returns the day on which the device's week starts, from 0 for Sunday to 6 for Saturday. */
export function getFirstWeekdayIndex(): number {
  return (getCalendars()[0]?.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
