import { z } from 'zod/v3';

import type { Order } from '@/types/order';

import { removeOrderedLines } from './cartStore';
import { createPersistedStore, waitForPersistedWrites } from './persistedStore';

/** The order carries `pickupSecret`, which identifies it even if the reply to the request is lost. */
const orderRequestSchema = z.object({ requestId: z.string(), pickupSecret: z.string() });
type OrderRequest = z.infer<typeof orderRequestSchema>;

/** Holds the ids from the pay tap until their order is paid or cancelled. */
export const useOrderRequestStore = createPersistedStore({
  name: 'orderRequest',
  version: 1,
  schema: z.object({ request: orderRequestSchema.nullable() }),
  initialState: { request: null },
});

/** Resolves once `request` is on the device. */
export async function saveOrderRequest(request: OrderRequest): Promise<void> {
  useOrderRequestStore.setState({ request });
  await waitForPersistedWrites();
}

/** Ends the saved request if `order` is its outcome. Only a paid order clears the cart. */
export function settleOrderRequest(order: Order): void {
  const { request } = useOrderRequestStore.getState();
  if (order.pickupSecret !== request?.pickupSecret || order.status === 'pending_payment') return;
  if (order.statusTimes.paid !== undefined) removeOrderedLines(order);
  useOrderRequestStore.setState({ request: null });
}
