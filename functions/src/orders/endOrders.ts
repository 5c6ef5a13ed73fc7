import type { Query } from 'firebase-admin/firestore';

import { markCancelled, markRefunded } from '@/lib/orderStates';
import type { CancelReason, Order, Refund } from '@/types/order';

import type { ServerContext } from '../core/context';
import { settleRefund } from '../payments/settleRefund';
import { processOrders } from './processOrders';
import { updateOrder } from './updateOrder';

export interface EndReasons {
  cancelReason: CancelReason;
  refundReason: Refund['reason'];
}

/**
 * Cancels an unpaid order and refunds a paid one. An order whose capture outcome is unknown is
 * left to `reconcileOrder`, which checks the café and the customer once PayPal has answered.
 */
export function markEnded(order: Order, reasons: EndReasons, now: number): Order {
  if (!order.isActive || order.paymentState === 'capture_unknown') return order;
  return order.status === 'pending_payment'
    ? markCancelled(order, reasons.cancelReason, now)
    : markRefunded(order, { reason: reasons.refundReason, message: '' }, now);
}

/** Records every refund before it sends any to PayPal. Returns the number of refunded orders. */
export async function endOrders(
  context: ServerContext,
  query: Query<Order>,
  reasons: EndReasons,
): Promise<number> {
  const { docs } = await query.select().get();
  const orders = await processOrders(docs, ({ id }) =>
    updateOrder(context, id, (order) => markEnded(order, reasons, context.now())),
  );
  await processOrders(orders, (order) => settleRefund(context, order));
  return orders.filter(({ status }) => status === 'refunded').length;
}
