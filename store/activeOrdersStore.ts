import { z } from 'zod/v3';

import { type Order, orderSchema } from '@/types/order';

import { settleOrderRequest } from './orderRequestStore';
import { createPersistedStore } from './persistedStore';
import { useSessionStore } from './sessionStore';

const MAX_ENDED_ORDERS = 5;

const savedOrdersSchema = z.object({
  /** Active orders, sorted by pickup time. */
  orders: z.array(orderSchema),
  /** The latest inactive orders. They keep an older copy that arrives late from reviving one. */
  endedOrders: z.array(orderSchema),
});
type SavedOrders = z.infer<typeof savedOrdersSchema>;

/** Saved on the device, so that the pickup code opens without a network. */
export const useActiveOrdersStore = createPersistedStore({
  name: 'activeOrders',
  version: 1,
  schema: savedOrdersSchema,
  initialState: { orders: [], endedOrders: [] },
});

export function findSavedOrder(
  { orders, endedOrders }: SavedOrders,
  predicate: (order: Order) => boolean,
): Order | undefined {
  return orders.find(predicate) ?? endedOrders.find(predicate);
}

/** Saves a copy from a listener or a callable unless a newer one is saved. Returns the newer. */
export function saveOrder(order: Order): Order {
  // A reply can arrive after sign-out, and the next user must not see its code.
  if (order.customerId !== useSessionStore.getState().user?.id) return order;
  const state = useActiveOrdersStore.getState();
  const savedOrder = findSavedOrder(state, ({ id }) => id === order.id);
  if (savedOrder && savedOrder.revision >= order.revision) return savedOrder;

  const otherOrders = [...state.orders, ...state.endedOrders].filter(({ id }) => id !== order.id);
  const allOrders = [order, ...otherOrders];
  settleOrderRequest(order);
  useActiveOrdersStore.setState({
    orders: allOrders
      .filter(({ isActive }) => isActive)
      .sort((left, right) => left.pickupAt - right.pickupAt || left.createdAt - right.createdAt),
    endedOrders: allOrders.filter(({ isActive }) => !isActive).slice(0, MAX_ENDED_ORDERS),
  });
  return order;
}

export function removeActiveOrder(orderId: string): void {
  useActiveOrdersStore.setState(({ orders }) => ({
    orders: orders.filter(({ id }) => id !== orderId),
  }));
}
