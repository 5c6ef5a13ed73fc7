import type { Order } from '@/types/order';

import { getPayPalCents } from '../pricing';

interface MoneyOutcome {
  kind: 'notCharged' | 'capturePending' | 'refundOwed' | 'refundedToPayPal' | 'creditReturned';
  cents: number;
}

function getPayPalOutcome(order: Order): MoneyOutcome | null {
  const cents = getPayPalCents(order);
  if (order.refund) {
    if (cents === 0) return null;
    return { kind: order.refund.state === 'owed' ? 'refundOwed' : 'refundedToPayPal', cents };
  }
  // A refund made inside PayPal may raise `refundedCents` only.
  if (order.refundedCents > 0) return { kind: 'refundedToPayPal', cents: order.refundedCents };
  if (order.status !== 'cancelled') return null;
  return { kind: order.paymentState === 'not_charged' ? 'notCharged' : 'capturePending', cents };
}

/** Returns what became of the money of a cancelled or refunded order; empty for other orders. */
export function getMoneyOutcomes(order: Order): MoneyOutcome[] {
  const payPalOutcome = getPayPalOutcome(order);
  const outcomes = payPalOutcome ? [payPalOutcome] : [];
  if ((order.status === 'cancelled' || order.status === 'refunded') && order.creditCents > 0) {
    outcomes.push({ kind: 'creditReturned', cents: order.creditCents });
  }
  return outcomes;
}
