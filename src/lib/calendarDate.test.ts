import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatDateWithWeekday,
  formatDayHeading,
  formatDueDate,
  getIsoWeekday,
  toCalendarDate,
} from './calendarDate';

const TODAY = '2027-03-17';

test('an instant just before midnight belongs to the local day', () => {
  expect(toCalendarDate(new Date(2027, 2, 12, 23, 59))).toBe('2027-03-12');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a daylight saving change does not alter a day count', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-29')).toBe(16);
});

test('Sunday is ISO weekday 7', () => {
  expect(getIsoWeekday('2027-03-21')).toBe(7);
});

test('the year appears only outside the current year', () => {
  expect(formatDate('2027-04-23', TODAY)).toBe('Apr 23');
  expect(formatDateWithWeekday('2028-01-07', TODAY)).toBe('Fri, Jan 7, 2028');
});

test.each([
  ['2027-03-22', '2027-03-22', 'Mar 22'],
  ['2027-03-15', '2027-03-26', 'Mar 15–26'],
  ['2027-03-22', '2027-04-02', 'Mar 22–Apr 2'],
  ['2028-03-22', '2028-04-02', 'Mar 22–Apr 2, 2028'],
  ['2027-12-20', '2028-01-07', 'Dec 20, 2027–Jan 7, 2028'],
])('the range %s to %s reads "%s"', (start, end, expected) => {
  expect(formatDateRange(start, end, TODAY)).toBe(expected);
});

test.each([
  ['2027-03-15', '2 days late'],
  ['2027-03-16', '1 day late'],
  ['2027-03-17', 'Today'],
  ['2027-03-18', 'Tomorrow'],
  ['2027-03-19', 'Fri'],
  ['2027-03-24', 'Mar 24'],
])('the due date %s reads "%s"', (dueDate, expected) => {
  expect(formatDueDate(dueDate, TODAY)).toBe(expected);
});

test('the previous day is headed "Yesterday"', () => {
  expect(formatDayHeading('2027-03-16', TODAY)).toBe('Yesterday');
});
