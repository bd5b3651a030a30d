import { z } from 'zod';

import { createUserStore } from '../storage/userStores';

// Smaller differences are network latency, and saving each would cost a write per response.
const MIN_OFFSET_CHANGE_MS = 1000;

// Persisted, so that a change made after an offline cold start is still corrected.
const clockStore = createUserStore({
  name: 'serverClock',
  schema: z.object({ offsetMs: z.number() }),
  initialState: { offsetMs: 0 },
});

/** Records the `X-Server-Time` of a response to a request that was sent at `sentAtMs`. */
export function recordServerTime(serverTimeMs: number, sentAtMs: number): void {
  // The server read its clock at some moment of the round trip, which bounds the true offset.
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - sentAtMs;
  const { offsetMs } = clockStore.getState();
  const boundedOffsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
  if (Math.abs(boundedOffsetMs - offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    clockStore.setState({ offsetMs: boundedOffsetMs });
  }
}

/** Returns the current time by the server's clock, even if the device's clock is wrong. */
export function getServerNow(): Date {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}
