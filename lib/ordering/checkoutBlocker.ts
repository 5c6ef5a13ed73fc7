import type { Cafe } from '@/types/cafe';

import { canTakeOrders } from '../cafeStatus';
import { MAX_ORDER_TOTAL_CENTS } from '../orderLimits';
import type { CheckoutLine } from './checkoutLines';
import type { SlotOption } from './slotOptions';

export type CheckoutBlocker =
  'offline' | 'notAccepting' | 'closed' | 'noFreeSlot' | 'lineProblem' | 'totalTooHigh';

interface CheckoutFacts {
  isOnline: boolean;
  cafe: Cafe;
  slots: readonly SlotOption[];
  pickupAt: number | null;
  lines: readonly CheckoutLine[];
  subtotalCents: number;
}

/** Returns the first reason why the order cannot be placed, or null if it can. */
export function findCheckoutBlocker(facts: CheckoutFacts): CheckoutBlocker | null {
  if (!facts.isOnline) return 'offline';
  if (!canTakeOrders(facts.cafe)) return 'notAccepting';
  if (facts.slots.length === 0) return 'closed';
  if (facts.pickupAt === null) return 'noFreeSlot';
  if (facts.lines.some(({ problem }) => problem)) return 'lineProblem';
  return facts.subtotalCents > MAX_ORDER_TOTAL_CENTS ? 'totalTooHigh' : null;
}
