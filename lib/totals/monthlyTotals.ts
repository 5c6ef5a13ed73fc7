import type { Order } from '@/types/order';
import type { MonthlyTotals } from '@/types/spending';

import { getBerlinMonth } from '../berlinTime';

/** Returns what `order` adds to its customer's spending, or null unless it is collected. */
export function getMonthlyContribution(order: Order): MonthlyTotals | null {
  if (order.status !== 'collected') return null;
  const spentCents = order.totalCents - order.refundedCents;
  return {
    month: getBerlinMonth(order.pickupAt),
    orderCount: 1,
    spentCents,
    savedCents: order.discountCents,
    cafes: { [order.cafeId]: { name: order.cafe.name, orderCount: 1, spentCents } },
  };
}
