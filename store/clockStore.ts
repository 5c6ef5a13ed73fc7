import { create } from 'zustand';

/** Smaller differences are network latency, not a wrong device clock. */
const MIN_CLOCK_OFFSET_MS = 10_000;

export const useClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

export function syncClock(serverTime: number): void {
  const offsetMs = serverTime - Date.now();
  useClockStore.setState({ offsetMs: Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs });
}

/** Returns the best estimate of the server's clock. */
export function getNow(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}
