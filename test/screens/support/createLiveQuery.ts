import type { LiveQuery } from '@/services/firebase/liveQuery';

let queryCount = 0;

/** A return value for a mocked `watch…` service: it emits `data` once. */
export function createLiveQuery<Data>(data: Data): LiveQuery<Data> {
  return {
    key: `query-${queryCount++}`,
    subscribe: (onData) => {
      onData(data);
      return () => {};
    },
  };
}
