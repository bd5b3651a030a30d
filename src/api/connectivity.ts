import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

/** Read it through `useIsOnline`, `getIsOnline` or `subscribeToOnline`. */
export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

function selectIsOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

/** False without a network, and also while the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

export function getIsOnline(): boolean {
  return selectIsOnline(useConnectivityStore.getState());
}

/** Calls `onChange` on each transition. Returns the function that unsubscribes. */
export function subscribeToOnline(onChange: (isOnline: boolean) => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) !== selectIsOnline(previousState)) onChange(selectIsOnline(state));
  });
}

export function setServerReachable(isServerReachable: boolean): void {
  if (useConnectivityStore.getState().isServerReachable === isServerReachable) return;
  useConnectivityStore.setState({ isServerReachable });
}

onlineManager.setEventListener((setOnline) => {
  setOnline(getIsOnline());
  return subscribeToOnline(setOnline);
});
