import type { Order } from '@/types/order';

import { MINUTE_MS } from '../berlinTime';
import { PAYMENT_TIMEOUT_MINUTES } from '../orderLimits';

/** Returns the instant at which `order` is cancelled if it is still unpaid. */
export function getPaymentDeadline(order: Pick<Order, 'createdAt'>): number {
  return order.createdAt + PAYMENT_TIMEOUT_MINUTES * MINUTE_MS;
}
