import { randomUUID } from 'expo-crypto';

import type { CallableInput } from '@/lib/api/callables';
import { areLinesEqual } from '@/lib/ordering/cartLines';
import { createPayPalOrder, placeOrder } from '@/services/checkout';
import { saveOrder } from '@/store/activeOrdersStore';
import { saveOrderRequest, useOrderRequestStore } from '@/store/orderRequestStore';
import type { Order } from '@/types/order';

export type OrderDetails = Omit<CallableInput<'placeOrder'>, 'requestId' | 'pickupSecret'>;

/** Repeats the saved request, if there is one, so that a retry or restart gives the same order. */
async function placeOrderOnce(details: OrderDetails): Promise<Order> {
  const savedRequest = useOrderRequestStore.getState().request;
  if (savedRequest) {
    const order = await placeOrder({ ...details, ...savedRequest });
    // An inactive order ended while the app was closed, so this tap is a new purchase.
    if (order.isActive) return order;
  }
  const request = { requestId: randomUUID(), pickupSecret: randomUUID() };
  await saveOrderRequest(request);
  return placeOrder({ ...details, ...request });
}

function matchesDetails(order: Order, details: OrderDetails): boolean {
  return (
    order.cafeId === details.cafeId &&
    order.pickupAt === details.pickupAt &&
    order.totalCents === details.expectedTotalCents &&
    order.creditCents === details.creditCents &&
    areLinesEqual(order.lines, details.lines)
  );
}

/**
 * Places the order and returns it ready for PayPal's page. Returns null if nothing is left to pay,
 * or if an earlier request created a different order, which the customer has to see first.
 */
export async function submitOrder(details: OrderDetails): Promise<Order | null> {
  const order = saveOrder(await placeOrderOnce(details));
  if (order.status !== 'pending_payment' || !matchesDetails(order, details)) return null;
  return saveOrder(await createPayPalOrder(order.id));
}
