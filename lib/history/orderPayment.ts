import type { Order } from '@/types/order';

import { getPayPalCents } from '../pricing';

type PaymentMethod = 'paypal' | 'credit' | 'paypalAndCredit' | 'none';

/** Only an order that became paid is a sale. A late capture is refunded without being one. */
export function hasReceipt(order: Order): boolean {
  return order.statusTimes.paid !== undefined;
}

/** Returns null for an order that was never charged. */
export function getPaymentMethod(order: Order): PaymentMethod | null {
  if (!hasReceipt(order)) return order.refund ? 'paypal' : null;
  const usedCredit = order.creditCents > 0;
  if (getPayPalCents(order) > 0) return usedCredit ? 'paypalAndCredit' : 'paypal';
  return usedCredit ? 'credit' : 'none';
}

/** Returns the part of an owed refund that PayPal has not confirmed yet. */
export function getOutstandingRefundCents(order: Order): number {
  if (order.refund?.state !== 'owed') return 0;
  return (hasReceipt(order) ? order.totalCents : getPayPalCents(order)) - order.refundedCents;
}
