import { formatDateTime, formatRelativeTime } from './time';

const NOW_MS = new Date(2027, 2, 17, 9, 41).getTime();

test.each([
  ['Just now', new Date(2027, 2, 17, 9, 43)],
  ['5 min ago', new Date(2027, 2, 17, 9, 36)],
  ['3 h ago', new Date(2027, 2, 17, 6, 30)],
  ['Yesterday', new Date(2027, 2, 16, 22, 0)],
  ['Mar 15', new Date(2027, 2, 15, 22, 0)],
])('a relative time reads "%s"', (expected, instant) => {
  expect(formatRelativeTime(instant.toISOString(), NOW_MS)).toBe(expected);
});

test('a time on another day includes its date', () => {
  expect(formatDateTime(new Date(2027, 2, 15, 9, 12).getTime(), NOW_MS)).toMatch(/^Mar 15, 0?9.12/);
});
