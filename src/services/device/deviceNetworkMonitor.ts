import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../networkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    // `isInternetReachable` is ignored: the server may be on a local network.
    const reportState = (state: NetworkState) => onChange(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
