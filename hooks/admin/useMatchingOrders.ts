import type { OrderFilter } from '@/lib/admin/orderSearch';
import { fetchMatchingOrders } from '@/services/admin/orders';
import type { Order } from '@/types/order';

import { type PagedResult, usePagedQuery } from '../usePagedQuery';

export const MATCHING_ORDERS_KEY = 'adminOrders';

export function useMatchingOrders(filter: OrderFilter): PagedResult<Order> {
  return usePagedQuery([MATCHING_ORDERS_KEY, filter], (cursor) =>
    fetchMatchingOrders(filter, cursor),
  );
}
