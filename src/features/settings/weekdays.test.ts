import { formatWeekdays } from './weekdays';

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 2, 3, 4, 7], 'Sun–Thu'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('%j reads as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
