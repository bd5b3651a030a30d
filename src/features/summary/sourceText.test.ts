import { formatPageNumbers } from './sourceText';

test.each([
  [[2], '2'],
  [[2, 5], '2 and 5'],
  [[2, 3, 4, 7, 9], '2–4, 7 and 9'],
])('the pages %j read as %s', (pages, expected) => {
  expect(formatPageNumbers(pages)).toBe(expected);
});
