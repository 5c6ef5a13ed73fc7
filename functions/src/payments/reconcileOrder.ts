import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { markCancelled, transitionOrder } from '@/lib/orderStates';
import { getPayPalCents } from '@/lib/pricing';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';

import { getCafes } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getCaptureRequestDeadline } from '../orders/deadlines';
import { updateOrder } from '../orders/updateOrder';
import { PayPalError, type PayPalOrderState } from '../paypal/gateway';
import { applyCapture, cancelIfExpired, withholdCharge } from './captureRules';
import { isRefundDue, settleRefund } from './settleRefund';

/** PayPal's answer, with our copy of the order and the time from before the request. */
interface Observation {
  order: Order;
  requestedAt: number;
  state: PayPalOrderState;
}

/** The read lock orders the transaction before or after a concurrent closure of the café. */
async function lockCafe(
  { db }: ServerContext,
  transaction: Transaction,
  order: Order,
): Promise<Cafe> {
  const cafe = (await transaction.get(getCafes(db).doc(order.cafeId))).data();
  if (!cafe) throw new Error(`Café is missing: cafeId=${order.cafeId} orderId=${order.id}`);
  return cafe;
}

function payWithoutPayPal(context: ServerContext, orderId: string): Promise<Order> {
  return updateOrder(context, orderId, async (order, transaction) => {
    if (order.status !== 'pending_payment') return order;
    const cafe = await lockCafe(context, transaction, order);
    const now = context.now();
    return (
      withholdCharge(order, cafe, now) ??
      transitionOrder({ ...order, paymentState: 'not_charged' }, 'paid', now)
    );
  });
}

function applyStateWithoutCapture(order: Order, observation: Observation, now: number): Order {
  // Another invocation moved the payment on after the request, so the answer is stale.
  if (order.paymentState !== observation.order.paymentState) return order;
  if (order.paymentState === 'capture_pending') return cancelIfExpired(order, now);
  if (order.status !== 'pending_payment') {
    const isFinal = observation.requestedAt >= (getCaptureRequestDeadline(order) ?? Infinity);
    return isFinal ? { ...order, captureRequestedAt: null } : order;
  }
  switch (observation.state.status) {
    case 'declined':
      return markCancelled(order, 'payment_declined', now);
    case 'not_found':
      return markCancelled(order, 'payment_expired', now);
    case 'awaiting_approval': {
      const wasCapturing = order.paymentState === 'capture_unknown';
      return cancelIfExpired(
        wasCapturing ? { ...order, paymentState: 'awaiting_approval' } : order,
        now,
      );
    }
    default:
      return order;
  }
}

function recordObservation(context: ServerContext, observation: Observation): Promise<Order> {
  const { state } = observation;
  return updateOrder(context, observation.order.id, async (order, transaction) => {
    if (state.status !== 'has_capture') {
      return applyStateWithoutCapture(order, observation, context.now());
    }
    const cafe = await lockCafe(context, transaction, order);
    return applyCapture(order, state.capture, cafe, context.now());
  });
}

/** Stores `capture_unknown` before the request is sent, so that a crash cannot lose a capture. */
function beginCapture(context: ServerContext, observedOrder: Order): Promise<Order> {
  return updateOrder(context, observedOrder.id, async (order, transaction) => {
    if (order.status !== 'pending_payment' || order.paymentState === 'capture_pending')
      return order;
    const hasConcurrentCapture =
      order.paymentState === 'capture_unknown' && observedOrder.paymentState !== 'capture_unknown';
    if (hasConcurrentCapture) return order;
    const cafe = await lockCafe(context, transaction, order);
    const now = context.now();
    return (
      withholdCharge(order, cafe, now) ?? {
        ...order,
        paymentState: 'capture_unknown',
        captureRequestedAt: now,
      }
    );
  });
}

/** Concurrent invocations send the same idempotency key, so all of them get the one capture. */
async function captureApprovedOrder(
  context: ServerContext,
  observedOrder: Order,
  paypalOrderId: string,
): Promise<Order> {
  const order = await beginCapture(context, observedOrder);
  if (order.paymentState !== 'capture_unknown') return order;
  const requestedAt = context.now();
  const state = await context.paypal.captureOrder(paypalOrderId).catch((error: unknown) => {
    if (!(error instanceof PayPalError)) throw error;
    logger.warn(`Capture outcome unknown: orderId=${order.id} ${error.message}`);
    return context.paypal.getOrder(paypalOrderId);
  });
  return recordObservation(context, { order, requestedAt, state });
}

async function reconcilePayment(context: ServerContext, order: Order): Promise<Order> {
  if (getPayPalCents(order) === 0) return payWithoutPayPal(context, order.id);
  const requestedAt = context.now();
  if (order.paypalOrderId === null) {
    return recordObservation(context, {
      order,
      requestedAt,
      state: { status: 'awaiting_approval' },
    });
  }
  const state = await context.paypal.getOrder(order.paypalOrderId);
  const hasUnrefundedCapture = state.status === 'has_capture' && state.capture.refundedCents === 0;
  if (order.paymentState === 'captured' && hasUnrefundedCapture) return order;
  return state.status === 'approved' && order.status === 'pending_payment'
    ? captureApprovedOrder(context, order, order.paypalOrderId)
    : recordObservation(context, { order, requestedAt, state });
}

/**
 * Brings the order and PayPal into agreement: captures, expires or refunds as needed. It is
 * idempotent, safe to run concurrently and accepts a stale `order`. It rejects with `PayPalError`
 * if PayPal cannot be asked.
 */
export async function reconcileOrder(context: ServerContext, order: Order): Promise<Order> {
  if (isRefundDue(order, context.now())) return settleRefund(context, order);
  return settleRefund(context, await reconcilePayment(context, order));
}

/** Returns null if PayPal cannot be asked; the scheduled job then repeats the step. */
export async function tryReconcileOrder(
  context: ServerContext,
  order: Order,
): Promise<Order | null> {
  try {
    return await reconcileOrder(context, order);
  } catch (error) {
    if (!(error instanceof PayPalError)) throw error;
    logger.warn(`Reconciliation postponed: orderId=${order.id} ${error.message}`);
    return null;
  }
}
