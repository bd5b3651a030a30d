import type { NetworkMonitor } from '../services/networkMonitor';
import { api } from './client';
import { useConnectivityStore } from './connectivity';

const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;
// An endpoint that keeps failing while /health answers must not restart the backoff each time.
const BACKOFF_RESET_MS = 2 * MAX_PROBE_DELAY_MS;

/** Asks whether the server answers. The client records the outcome, as it does for any request. */
export async function probeServer(): Promise<void> {
  await api.get('/health').catch(() => undefined);
}

/** Follows the device's network, and probes an unreachable server with backoff until it answers. */
export function startConnectivityMonitor(networkMonitor: NetworkMonitor): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelayMs = MIN_PROBE_DELAY_MS;
  let lastProbeAtMs = 0;

  function scheduleProbe() {
    clearTimeout(probeTimer);
    const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
    if (!hasNetwork || isServerReachable) return;
    if (Date.now() - lastProbeAtMs > BACKOFF_RESET_MS) probeDelayMs = MIN_PROBE_DELAY_MS;
    probeTimer = setTimeout(() => {
      lastProbeAtMs = Date.now();
      probeDelayMs = Math.min(2 * probeDelayMs, MAX_PROBE_DELAY_MS);
      void probeServer();
      scheduleProbe();
    }, probeDelayMs);
  }

  const unsubscribeFromStore = useConnectivityStore.subscribe(scheduleProbe);
  const unsubscribeFromNetwork = networkMonitor.subscribe((hasNetwork) => {
    probeDelayMs = MIN_PROBE_DELAY_MS;
    useConnectivityStore.setState({ hasNetwork });
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    clearTimeout(probeTimer);
  };
}
