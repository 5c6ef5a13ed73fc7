import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { RequestError } from '@/lib/api/requestError';
import type { LiveQuery } from '@/services/firebase/liveQuery';
import { queryClient } from '@/store/queryClient';

export interface LiveResult<Data> {
  /** Undefined until the server has answered. */
  data: Data | undefined;
  error: RequestError | null;
  refetch: () => void;
}

/** Applies a callable's result at once: a write that lands while a listener attaches can be missed. */
export function setLiveData<Data>(
  liveQuery: LiveQuery<Data>,
  update: (current: Data | undefined) => Data | undefined,
): void {
  queryClient.setQueryData<Data>(['live', liveQuery.key], update);
}

/**
 * Runs a listener while the component is mounted; null runs none. The last result stays in the
 * query cache, so a screen that reopens renders it immediately.
 */
export function useLiveQuery<Data>(liveQuery: LiveQuery<Data> | null): LiveResult<Data> {
  const key = liveQuery?.key;
  const { data } = useQuery<Data>({ queryKey: ['live', key], queryFn: skipToken });
  const [attempt, setAttempt] = useState(0);
  const [error, setError] = useState<RequestError | null>(null);

  const subscribe = useEffectEvent(() =>
    liveQuery?.subscribe((next) => setLiveData(liveQuery, () => next), setError),
  );
  useEffect(() => {
    const unsubscribe = subscribe();
    return () => {
      unsubscribe?.();
      setError(null);
    };
  }, [key, attempt]);

  return { data, error, refetch: () => setAttempt((count) => count + 1) };
}
