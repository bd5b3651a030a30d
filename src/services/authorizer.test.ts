import { redirectSystemPath } from '../../app/+native-intent';

test.each([
  ['planloom://oauth?code=1&state=2', false, null],
  ['exp://192.168.1.2:8081/--/oauth?error=access_denied', false, null],
  ['planloom://oauth?code=1&state=2', true, '/'],
  ['planloom://join/ABCD?from=/oauth?', false, 'planloom://join/ABCD?from=/oauth?'],
])('the router receives %s (initial: %s) as %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
