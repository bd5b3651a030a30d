export interface NetworkMonitor {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(onChange: (hasNetwork: boolean) => void): () => void;
}
