import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUser } from '@/contexts/UserContext';
import { HISTORY_PAGE_SIZE, type HistoryFilter } from '@/lib/history/historyFilter';
import { fetchOrderPage } from '@/services/history/pastOrders';
import type { Order } from '@/types/order';

import type { PagedResult } from '../usePagedQuery';
import { OLDER_ORDERS_KEY } from './olderOrdersCache';
import { useFirstOrderPage } from './useFirstOrderPage';

/** Returns undefined for the last page. */
function getCursor(page: Order[]): Order | undefined {
  return page[HISTORY_PAGE_SIZE - 1];
}

/** A live first page, followed by pages that load on demand. */
export function usePastOrders(filter: HistoryFilter): PagedResult<Order> {
  const userId = useUser().id;
  const firstPage = useFirstOrderPage(filter);
  const firstCursor = getCursor(firstPage.data ?? []);

  // The cursor is part of the key: when a new order shifts the first page, paging restarts from
  // its new end, so that no order is skipped.
  const olderPages = useInfiniteQuery({
    queryKey: [OLDER_ORDERS_KEY, userId, filter, firstCursor?.id],
    queryFn: ({ pageParam }) => fetchOrderPage(userId, filter, pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: getCursor,
    enabled: false,
    gcTime: 0,
  });
  const data = useMemo(
    () => firstPage.data?.concat(...(olderPages.data?.pages ?? [])),
    [firstPage.data, olderPages.data],
  );

  const hasMore = olderPages.data ? olderPages.hasNextPage : firstCursor !== undefined;
  const loadMore = (): void => {
    if (hasMore && !olderPages.isFetching) void olderPages.fetchNextPage();
  };
  return {
    data,
    error: firstPage.error ?? olderPages.error,
    refetch: firstPage.error ? firstPage.refetch : loadMore,
    hasMore,
    isLoadingMore: olderPages.isFetching,
    loadMore,
  };
}
