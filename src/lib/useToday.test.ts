import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

test('the day turns over at midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 17, 23, 59) });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-03-17');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-18');
});
