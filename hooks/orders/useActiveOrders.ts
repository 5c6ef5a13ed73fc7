import { useActiveOrdersStore } from '@/store/activeOrdersStore';
import type { Order } from '@/types/order';

/** Returns the unpaid and uncollected orders by pickup time. They are live and available offline. */
export function useActiveOrders(): Order[] {
  return useActiveOrdersStore((state) => state.orders);
}
