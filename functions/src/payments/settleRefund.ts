import { HOUR_MS, MINUTE_MS } from '@/lib/berlinTime';
import { markRefundCompleted } from '@/lib/orderStates';
import type { Order, Refund } from '@/types/order';

import type { ServerContext } from '../core/context';
import { getNextPollAt } from '../orders/deadlines';
import { updateOrder } from '../orders/updateOrder';
import { PayPalError, type PayPalGateway, type PayPalRefundResult } from '../paypal/gateway';

type RefundOutcome =
  | Exclude<PayPalRefundResult, { status: 'already_refunded' }>
  | { status: 'unknown'; issue: string };

const MAX_RETRY_DELAY_MS = HOUR_MS;

export function isRefundDue({ refund }: Order, now: number): boolean {
  return refund?.state === 'owed' && refund.nextAttemptAt <= now;
}

async function requestRefund(
  paypal: PayPalGateway,
  { id, paymentRef, paypalOrderId }: Order,
  refund: Refund,
): Promise<RefundOutcome> {
  if (paymentRef === null) throw new Error(`Refund is owed without paymentRef: orderId=${id}`);
  try {
    const result = refund.pendingRefundId
      ? await paypal.getRefund(refund.pendingRefundId)
      : await paypal.refundCapture(paymentRef, refund.requestIndex);
    if (result.status !== 'already_refunded') return result;

    // The refund that exhausted the capture can still be pending, and can still fail.
    const state = paypalOrderId === null ? null : await paypal.getOrder(paypalOrderId);
    if (state?.status !== 'has_capture') return { status: 'completed' };
    const { pendingRefundId, refundedCents, amountCents } = state.capture;
    if (pendingRefundId) return { status: 'pending', refundId: pendingRefundId };
    return refundedCents >= amountCents
      ? { status: 'completed' }
      : { status: 'failed', issue: 'REFUND_FAILED' };
  } catch (error) {
    if (!(error instanceof PayPalError)) throw error;
    return { status: 'unknown', issue: error.message };
  }
}

function scheduleNextAttempt(
  refund: Refund,
  outcome: Exclude<RefundOutcome, { status: 'completed' }>,
  now: number,
): Refund {
  if (outcome.status === 'pending') {
    const nextAttemptAt = getNextPollAt(refund.requestedAt, now);
    return { ...refund, pendingRefundId: outcome.refundId, nextAttemptAt };
  }
  const retry = {
    ...refund,
    failureCount: refund.failureCount + 1,
    lastError: outcome.issue,
    nextAttemptAt: now + Math.min(MINUTE_MS * 2 ** refund.failureCount, MAX_RETRY_DELAY_MS),
  };
  if (outcome.status === 'unknown') return retry;
  // PayPal replays a failed refund for its idempotency key, so the next request needs a new one.
  return { ...retry, requestIndex: refund.requestIndex + 1, pendingRefundId: null };
}

/** Sends or polls the order's owed refund if it is due, and records the outcome. */
export async function settleRefund(context: ServerContext, order: Order): Promise<Order> {
  const { refund } = order;
  if (!refund || !isRefundDue(order, context.now())) return order;
  const outcome = await requestRefund(context.paypal, order, refund);
  return updateOrder(context, order.id, (current) => {
    if (outcome.status === 'completed') return markRefundCompleted(current, context.now());
    // A concurrent attempt has already recorded its outcome.
    if (current.refund?.state !== 'owed' || current.refund.failureCount !== refund.failureCount) {
      return current;
    }
    return { ...current, refund: scheduleNextAttempt(current.refund, outcome, context.now()) };
  });
}
