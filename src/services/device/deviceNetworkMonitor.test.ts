import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { deviceNetworkMonitor } from './deviceNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('returning to the foreground finds a network that no event reported', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  const onChange = jest.fn();
  deviceNetworkMonitor.subscribe(onChange);

  addAppStateListener.mock.lastCall?.[1]('active');
  await Promise.resolve();

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
