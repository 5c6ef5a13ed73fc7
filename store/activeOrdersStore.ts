import { z } from 'zod/v3';

import { type Order, orderSchema } from '@/types/order';

import { createPersistedStore } from './persistedStore';

/** Saved on the device, so that the pickup code opens without a network. */
export const useActiveOrdersStore = createPersistedStore({
  name: 'activeOrders',
  version: 1,
  schema: z.object({ orders: z.array(orderSchema) }),
  initialState: { orders: [] },
});

export function setActiveOrders(orders: readonly Order[]): void {
  useActiveOrdersStore.setState({
    orders: [...orders].sort((left, right) => left.pickupAt - right.pickupAt),
  });
}
