import { useState } from 'react';

import type { LiveQuery } from '@/services/firebase/liveQuery';

import { useLiveQuery } from '../useLiveQuery';
import type { PagedResult } from '../usePagedQuery';

export const INITIAL_LIST_SIZE = 20;

interface ListExtension<Item> {
  listKey: string;
  maxCount: number;
  /** Shown until the listener with `maxCount` has answered. */
  previousItems: Item[];
}

/** A live list. `loadMore` doubles its limit, so the reads stay proportional to the rows shown. */
export function useLiveList<Item>(
  watchItems: (maxCount: number) => LiveQuery<Item[]>,
): PagedResult<Item> {
  const listKey = watchItems(INITIAL_LIST_SIZE).key;
  const [latestExtension, setLatestExtension] = useState<ListExtension<Item> | null>(null);
  const extension = latestExtension?.listKey === listKey ? latestExtension : null;
  const maxCount = extension?.maxCount ?? INITIAL_LIST_SIZE;
  const { data, error, refetch } = useLiveQuery(watchItems(maxCount));
  const hasMore = data?.length === maxCount;
  return {
    data: data ?? extension?.previousItems,
    error,
    refetch,
    hasMore,
    isLoadingMore: extension !== null && data === undefined && error === null,
    loadMore: () => {
      if (hasMore) setLatestExtension({ listKey, maxCount: maxCount * 2, previousItems: data });
    },
  };
}
