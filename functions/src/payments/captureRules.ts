import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { canTakeOrders } from '@/lib/cafeStatus';
import {
  createOwedRefund,
  markCancelled,
  markRefundCompleted,
  markRefunded,
  transitionOrder,
} from '@/lib/orderStates';
import { pickupSlots } from '@/lib/pickupSlots';
import { getPayPalCents } from '@/lib/pricing';
import type { Cafe } from '@/types/cafe';
import type { CancelReason, Order } from '@/types/order';

import { isPaymentExpired } from '../orders/deadlines';
import { CURRENCY } from '../paypal/amounts';
import type { PayPalCapture } from '../paypal/gateway';

/** How much of the preparation time may be spent on PayPal's page. */
const APPROVAL_GRACE_MINUTES = 2;

/** A capture that is confirmed later than this after the pickup time is refunded. */
const CONFIRMATION_GRACE_MS = 5 * MINUTE_MS;

function findMissingParty(order: Order, cafe: Cafe): CancelReason | null {
  if (order.customerId === null) return 'customer_cancelled';
  return canTakeOrders(cafe) ? null : 'cafe_unavailable';
}

export function cancelIfExpired(order: Order, now: number): Order {
  const isExpired = order.status === 'pending_payment' && isPaymentExpired(order, now);
  return isExpired ? markCancelled(order, 'payment_expired', now) : order;
}

/** Returns what becomes of an approved order that must not be charged now, or null if it may be. */
export function withholdCharge(order: Order, cafe: Cafe, now: number): Order | null {
  const missingParty = findMissingParty(order, cafe);
  if (missingParty) return markCancelled(order, missingParty, now);

  // A busy period blocks new orders only.
  const rules = {
    ...cafe,
    busyUntil: null,
    prepMinutes: cafe.prepMinutes - APPROVAL_GRACE_MINUTES,
  };
  const needsNewSlot = order.paymentState === 'slot_expired';
  if (!needsNewSlot && pickupSlots(rules, now).includes(order.pickupAt)) return null;

  const hasSlotLeft = getBerlinDate(now) === order.pickupDate && pickupSlots(cafe, now).length > 0;
  if (!hasSlotLeft) return markCancelled(order, 'no_slot_left', now);
  return cancelIfExpired(needsNewSlot ? order : { ...order, paymentState: 'slot_expired' }, now);
}

function matchesOrder(capture: PayPalCapture, order: Order): boolean {
  return (
    capture.amountCents === getPayPalCents(order) &&
    capture.currency === CURRENCY &&
    capture.customId === order.id
  );
}

function payOrCancel(order: Order, capture: PayPalCapture, cafe: Cafe, now: number): Order {
  if (!matchesOrder(capture, order)) return markCancelled(order, 'payment_declined', now);
  const missingParty = findMissingParty(order, cafe);
  if (missingParty) return markCancelled(order, missingParty, now);
  if (now > order.pickupAt + CONFIRMATION_GRACE_MS) {
    return markCancelled(order, 'payment_expired', now);
  }
  return transitionOrder(order, 'paid', now);
}

/** Money has moved, so the order leaves here either paid or with a refund owed. */
function applyCompletion(order: Order, capture: PayPalCapture, cafe: Cafe, now: number): Order {
  const decided =
    order.status === 'pending_payment' ? payOrCancel(order, capture, cafe, now) : order;
  const reason = matchesOrder(capture, order) ? 'late_capture' : 'admin';
  return {
    ...decided,
    paymentState: 'captured',
    paymentRef: capture.id,
    captureRequestedAt: null,
    refund: decided.status === 'paid' ? null : createOwedRefund({ reason, message: '' }, now),
  };
}

/** Takes over PayPal's refunded sum, which includes refunds made on PayPal's site and reversals. */
function applyRefundedSum(order: Order, capture: PayPalCapture, now: number): Order {
  const isFullyRefunded = capture.refundedCents >= capture.amountCents;
  if (order.refund) return isFullyRefunded ? markRefundCompleted(order, now) : order;
  // Answers can arrive out of order, so the sum only rises.
  if (capture.refundedCents <= order.refundedCents) return order;
  const updated = { ...order, refundedCents: capture.refundedCents };
  return isFullyRefunded && order.isActive
    ? markRefunded(updated, { reason: 'paypal', message: '' }, now)
    : updated;
}

/** Returns the order as it follows from PayPal's capture, in whichever state the order is. */
export function applyCapture(order: Order, capture: PayPalCapture, cafe: Cafe, now: number): Order {
  if (order.paymentState === 'captured') return applyRefundedSum(order, capture, now);
  switch (capture.status) {
    case 'completed':
      return applyRefundedSum(applyCompletion(order, capture, cafe, now), capture, now);
    case 'pending':
      return cancelIfExpired({ ...order, paymentState: 'capture_pending' }, now);
    case 'declined': {
      const uncharged: Order = { ...order, paymentState: 'not_charged', captureRequestedAt: null };
      return order.status === 'pending_payment'
        ? markCancelled(uncharged, 'payment_declined', now)
        : uncharged;
    }
  }
}
