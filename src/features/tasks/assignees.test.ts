import { getFirstName } from './assignees';

test.each([
  ['Maya Okafor', 'Maya'],
  ['🦊 María López', 'María'],
  ['🦊', '🦊'],
])('the first name of %s is %s', (displayName, expected) => {
  expect(getFirstName({ displayName })).toBe(expected);
});
