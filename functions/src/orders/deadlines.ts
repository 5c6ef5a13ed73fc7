import { addDays, DAY_MS, getBerlinInstant, HOUR_MS, MINUTE_MS } from '@/lib/berlinTime';
import { getPaymentDeadline } from '@/lib/ordering/paymentDeadline';
import type { Order } from '@/types/order';

/** Shorter than the job's period, so that a polled order is due on every run. */
const POLL_INTERVAL_MS = 30_000;

/** Longer than any function invocation plus PayPal's processing of its request. */
const CAPTURE_REQUEST_LIFETIME_MS = 15 * MINUTE_MS;

/** At these delays after `pickupAt`, PayPal is asked for refunds whose webhook never arrived. */
const REFUND_CHECK_DELAYS_MS = [DAY_MS, 30 * DAY_MS];

export function isPaymentExpired(order: Order, now: number): boolean {
  return now >= getPaymentDeadline(order);
}

/** An order can be collected until the end of its day, and for an hour after its slot. */
export function getCollectionDeadline(order: Order): number {
  return Math.max(getBerlinInstant(addDays(order.pickupDate, 1)), order.pickupAt + HOUR_MS);
}

/** Returns when the order's latest capture request can no longer take effect, if there is one. */
export function getCaptureRequestDeadline({ captureRequestedAt }: Order): number | null {
  return captureRequestedAt === null ? null : captureRequestedAt + CAPTURE_REQUEST_LIFETIME_MS;
}

/** PayPal can keep a capture or refund pending for days, so the interval grows with its age. */
export function getNextPollAt(pendingSince: number, now: number): number {
  return now + Math.min(Math.round((now - pendingSince) / 4), HOUR_MS);
}

function getNextRefundCheckAt({ pickupAt }: Order, now: number): number | null {
  const checkTimes = REFUND_CHECK_DELAYS_MS.map((delayMs) => pickupAt + delayMs);
  return checkTimes.find((checkAt) => checkAt > now) ?? null;
}

function getDueAt(order: Order, now: number): number | null {
  if (order.refund?.state === 'owed') return order.refund.nextAttemptAt;
  if (order.status === 'pending_payment') return now;
  if (order.isActive) return getCollectionDeadline(order);
  if (order.paymentState === 'capture_pending') return getNextPollAt(order.createdAt, now);
  if (order.paymentState === 'captured' && !order.refund) return getNextRefundCheckAt(order, now);
  return getCaptureRequestDeadline(order);
}

/** Derived on every write, so that no code path can leave outstanding work unscheduled. */
export function getNextCheckAt(order: Order, now: number): number | null {
  const dueAt = getDueAt(order, now);
  return dueAt === null ? null : Math.max(dueAt, now + POLL_INTERVAL_MS);
}
