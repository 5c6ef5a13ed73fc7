import type { CancelReason, Order, OrderStatus, Refund } from '@/types/order';

import { RequestError } from './api/requestError';
import { getPayPalCents } from './pricing';

const TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  pending_payment: ['paid', 'cancelled'],
  paid: ['preparing', 'refunded'],
  preparing: ['ready', 'refunded'],
  ready: ['collected', 'refunded'],
  collected: ['refunded'],
  cancelled: [],
  refunded: [],
};

const ACTIVE_STATUSES: readonly OrderStatus[] = ['pending_payment', 'paid', 'preparing', 'ready'];

type RefundCause = Pick<Refund, 'reason' | 'message'>;

export function canTransition(from: OrderStatus, to: OrderStatus): boolean {
  return TRANSITIONS[from].includes(to);
}

/** Returns `order` in `status`. Throws `order_state_changed` if the table has no such transition. */
export function transitionOrder(order: Order, status: OrderStatus, now: number): Order {
  if (!canTransition(order.status, status)) {
    throw new RequestError('order_state_changed', { status: order.status });
  }
  return {
    ...order,
    status,
    statusTimes: { ...order.statusTimes, [status]: now },
    isActive: ACTIVE_STATUSES.includes(status),
  };
}

export function createOwedRefund({ reason, message }: RefundCause, now: number): Refund {
  return {
    reason,
    message,
    state: 'owed',
    failureCount: 0,
    lastError: null,
    requestIndex: 0,
    pendingRefundId: null,
    nextAttemptAt: now,
    requestedAt: now,
    completedAt: null,
  };
}

/** A pending capture outlives the order: it is refunded if PayPal completes it. */
export function markCancelled(order: Order, cancelReason: CancelReason, now: number): Order {
  return {
    ...transitionOrder(order, 'cancelled', now),
    cancelReason,
    paymentState: order.paymentState === 'capture_pending' ? 'capture_pending' : 'not_charged',
  };
}

/** Credit returns at once; the part that PayPal captured is owed until PayPal confirms. */
export function markRefunded(order: Order, cause: RefundCause, now: number): Order {
  const refundedOrder: Order = {
    ...transitionOrder(order, 'refunded', now),
    refundedCents: order.refundedCents + order.creditCents,
    refund: createOwedRefund(cause, now),
  };
  const isOwed = refundedOrder.refundedCents < order.totalCents;
  return isOwed ? refundedOrder : markRefundCompleted(refundedOrder, now);
}

export function markRefundCompleted(order: Order, now: number): Order {
  if (order.refund?.state !== 'owed') return order;
  return {
    ...order,
    refundedCents: order.status === 'refunded' ? order.totalCents : getPayPalCents(order),
    refund: { ...order.refund, state: 'completed', pendingRefundId: null, completedAt: now },
  };
}
