import { hasReason } from '@/lib/api/requestError';
import { fetchOrder } from '@/services/orders';
import { removeActiveOrder, saveOrder, useActiveOrdersStore } from '@/store/activeOrdersStore';
import type { Order } from '@/types/order';

/** If the server cannot be reached, the saved copy and its pickup code stay. */
async function refreshOrder(orderId: string): Promise<void> {
  try {
    const order = await fetchOrder(orderId);
    if (order) saveOrder(order);
    else removeActiveOrder(orderId);
  } catch (error) {
    if (hasReason(error, 'forbidden')) removeActiveOrder(orderId);
  }
}

/**
 * Saves the server's list of active orders. A saved order that the list lacks has either ended or
 * is newer than the list, so it is read again instead of being dropped.
 */
export async function syncActiveOrders(serverOrders: readonly Order[]): Promise<void> {
  for (const order of serverOrders) saveOrder(order);
  const missingOrders = useActiveOrdersStore
    .getState()
    .orders.filter((saved) => !serverOrders.some(({ id }) => id === saved.id));
  await Promise.all(missingOrders.map(({ id }) => refreshOrder(id)));
}
