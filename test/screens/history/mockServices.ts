import { getMonthlyContribution } from '@/lib/totals/monthlyTotals';
import { fetchCafe, watchCafe } from '@/services/cafes';
import { fetchEarliestMonth, watchPeriodTotals } from '@/services/history/monthlyTotals';
import { fetchOrderedItems } from '@/services/history/orderedItems';
import { watchFirstOrderPage } from '@/services/history/pastOrders';
import { watchOrder } from '@/services/orders';
import { clearPersistedStores } from '@/store/persistedStore';
import { buildCafe, buildMenuItem } from '@/test/support/builders';
import { buildCollectedOrder } from '@/test/support/pastOrders';
import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';
import type { Order } from '@/types/order';
import type { MonthlyTotals } from '@/types/spending';

import { createLiveQuery } from '../support/createLiveQuery';

export const FLAT_WHITE = buildMenuItem({ id: 'flat-white' });
export const CROISSANT = buildMenuItem({ id: 'croissant' });

/** The first of `orders` is also the one that the detail and receipt screens load. */
export function mockOrders(orders: Order[]) {
  jest.mocked(watchFirstOrderPage).mockReturnValue(createLiveQuery(orders));
  jest.mocked(watchOrder).mockReturnValue(createLiveQuery(orders[0] ?? null));
}

export function mockTotals(totals: MonthlyTotals[]) {
  jest.mocked(watchPeriodTotals).mockReturnValue(createLiveQuery(totals));
  jest.mocked(fetchEarliestMonth).mockResolvedValue(totals[0]?.month ?? null);
}

export function mockCafe(cafe: Cafe) {
  jest.mocked(fetchCafe).mockResolvedValue(cafe);
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(cafe));
}

export function mockMenu(items: MenuItem[]) {
  jest.mocked(fetchOrderedItems).mockResolvedValue(items);
}

/** One collected order at an unchanged café. The test file calls `jest.mock` for these services. */
export async function resetHistoryMocks() {
  jest.clearAllMocks();
  await clearPersistedStores();
  const order = buildCollectedOrder();
  mockOrders([order]);
  mockTotals([getMonthlyContribution(order)!]);
  mockCafe(buildCafe());
  mockMenu([FLAT_WHITE, CROISSANT]);
}
