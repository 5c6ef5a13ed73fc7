import type { Order, OrderLine } from '@/types/order';
import type { DailyTotals, MonthlyEarnings } from '@/types/statistics';

import { getBerlinMinutes } from '../berlinTime';
import { getLineTotalCents } from '../pricing';
import { addCounters } from './counters';

function getItemSales(line: OrderLine): DailyTotals['items'] {
  const { itemId, nameSnapshot, illustration, quantity } = line;
  return {
    [itemId]: { name: nameSnapshot, illustration, quantity, salesCents: getLineTotalCents(line) },
  };
}

/** Returns what `order` adds to its café's figures, or null if it earns the café nothing. */
export function getDailyContribution(order: Order): DailyTotals | null {
  const isNotCollected = order.status === 'ready' && order.notCollectedAt !== null;
  if (order.status !== 'collected' && !isNotCollected) return null;
  const isPlatformFunded = order.promotion?.fundedBy === 'platform';
  return {
    date: order.pickupDate,
    orderCount: 1,
    notCollectedCount: isNotCollected ? 1 : 0,
    revenueCents: order.totalCents - order.refundedCents,
    refundedCents: order.refundedCents,
    cafeDiscountCents: isPlatformFunded ? 0 : order.discountCents,
    platformDiscountCents: isPlatformFunded ? order.discountCents : 0,
    items: order.lines.map(getItemSales).reduce(addCounters, {}),
    hours: { [Math.floor(getBerlinMinutes(order.pickupAt) / 60)]: 1 },
  };
}

/** Returns what the platform owes the café for `totals`. */
export function getEarnedCents(totals: DailyTotals): number {
  return totals.revenueCents + totals.platformDiscountCents;
}

/** Returns what `totals` adds to the café's monthly statement. */
export function getEarningsContribution(totals: DailyTotals): MonthlyEarnings {
  return {
    month: totals.date.slice(0, 7),
    orderCount: totals.orderCount,
    earnedCents: getEarnedCents(totals),
  };
}

export function createEmptyTotals(date: string): DailyTotals {
  return {
    date,
    orderCount: 0,
    notCollectedCount: 0,
    revenueCents: 0,
    refundedCents: 0,
    cafeDiscountCents: 0,
    platformDiscountCents: 0,
    items: {},
    hours: {},
  };
}

/** `days` is oldest first, so that a renamed item keeps its latest name. */
export function sumDailyTotals(days: readonly DailyTotals[]): DailyTotals {
  return days.reduce(addCounters, createEmptyTotals(''));
}

/** Returns the value of the orders at menu prices, before discounts and partial refunds. */
export function getGrossSalesCents(totals: DailyTotals): number {
  return getEarnedCents(totals) + totals.cafeDiscountCents + totals.refundedCents;
}
