import type { Order } from '@/types/order';
import type { MonthlyTotals } from '@/types/spending';

import { getOrderMonth } from './historyRows';
import { rankCafes, type RankedCafe, sumTotals } from './spending';

export interface FilterChoices {
  cafes: RankedCafe[];
  /** Newest first. */
  months: string[];
}

/** The totals cover collected orders only, so `loadedOrders` add their cafés and months. */
export function getFilterChoices(
  allTotals: readonly MonthlyTotals[],
  loadedOrders: readonly Order[],
): FilterChoices {
  const cafes = rankCafes(sumTotals(allTotals));
  for (const { cafeId, cafe } of loadedOrders) {
    if (!cafes.some(({ id }) => id === cafeId)) {
      cafes.push({ id: cafeId, name: cafe.name, orderCount: 0, spentCents: 0 });
    }
  }
  const months = new Set([
    ...allTotals.map(({ month }) => month),
    ...loadedOrders.map(getOrderMonth),
  ]);
  return { cafes, months: [...months].sort().reverse() };
}
