import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../networkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    // `isInternetReachable` is ignored: the server may be on a local network.
    const reportState = (state: NetworkState) => onChange(state.isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network while it blocks a background app, and no event ends the block.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') readState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
