import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/store/queryClient';
import type { Order } from '@/types/order';

export const OLDER_ORDERS_KEY = 'olderOrders';

/** Pages after the first have no listener, so a newer copy of an order is written into them. */
export function updateOlderOrder(order: Order): void {
  const selectNewer = (cached: Order): Order =>
    cached.id === order.id && cached.revision < order.revision ? order : cached;
  queryClient.setQueriesData<InfiniteData<Order[]>>(
    { queryKey: [OLDER_ORDERS_KEY] },
    (data) => data && { ...data, pages: data.pages.map((page) => page.map(selectNewer)) },
  );
}

export function findOlderOrder(orderId: string): Order | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Order[]>>({ queryKey: [OLDER_ORDERS_KEY] })
    .flatMap(([, data]) => data?.pages.flat() ?? [])
    .find(({ id }) => id === orderId);
}
