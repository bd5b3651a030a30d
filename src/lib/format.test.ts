import { formatCount, formatFileSize } from './format';

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [2000, '2,000 tasks'],
])('a count of %d reads "%s"', (count, expected) => {
  expect(formatCount(count, 'task')).toBe(expected);
});

test.each([
  [512, '512 bytes'],
  [188_416, '184 KB'],
  [1_048_570, '1 MB'],
  [2_500_000, '2.4 MB'],
])('a size of %d bytes reads "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
