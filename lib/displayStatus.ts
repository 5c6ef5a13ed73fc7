import type { Order, OrderStatus } from '@/types/order';

export type DisplayStatus = OrderStatus | 'not_collected' | 'refund_owed';

/** Returns the status as users read it, including the two states stored beside `status`. */
export function getDisplayStatus(order: Order): DisplayStatus {
  if (order.refund?.state === 'owed') return 'refund_owed';
  if (order.status === 'ready' && order.notCollectedAt !== null) return 'not_collected';
  return order.status;
}
