import { notificationAsync, selectionAsync } from 'expo-haptics';

import { triggerHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.advanceTimersByTime(1000);
});

test.each([
  [99, 1],
  [100, 2],
])('an event repeated after %i ms plays %i time(s)', (delayMs, expectedCount) => {
  triggerHaptic('selectionChange');
  jest.advanceTimersByTime(delayMs);
  triggerHaptic('selectionChange');
  expect(selectionAsync).toHaveBeenCalledTimes(expectedCount);
});

test('one event does not suppress another', () => {
  triggerHaptic('selectionChange');
  triggerHaptic('operationRejected');
  expect(notificationAsync).toHaveBeenCalledWith('warning');
});
