import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page, PageCursor } from '@/services/firebase/documents';

export interface PagedResult<Item> {
  /** All loaded pages; undefined until the first has arrived. */
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => void;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Item>>,
): PagedResult<Item> {
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const data = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
  return {
    data,
    error: result.error,
    refetch: () => void result.refetch(),
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore: () => {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
