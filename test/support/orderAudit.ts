import { groupBy, sumBy } from '@/lib/arrays';
import type { Order } from '@/types/order';

import type { TestServer } from './testServer';

export function countDuplicateCodes(orders: Order[]): number {
  const keys = orders
    .filter(({ pickupCode }) => pickupCode !== null)
    .map(({ cafeId, pickupDate, pickupCode }) => `${cafeId}/${pickupDate}/${pickupCode}`);
  return keys.length - new Set(keys).size;
}

/** Returns the number of totals documents that differ from a recount of `orders`. */
export async function countTotalsMismatches({ db }: TestServer, orders: Order[]): Promise<number> {
  async function compareTotals(
    collectionId: string,
    sumField: string,
    ordersByPath: Map<string, Order[]>,
  ) {
    const { docs } = await db.collectionGroup(collectionId).get();
    const storedTotals = new Map(docs.map((document) => [document.ref.path, document.data()]));
    return [...new Set([...storedTotals.keys(), ...ordersByPath.keys()])].filter((path) => {
      const countedOrders = ordersByPath.get(path) ?? [];
      const expectedCents = sumBy(countedOrders, (order) => order.totalCents - order.refundedCents);
      const totals = storedTotals.get(path);
      return totals?.orderCount !== countedOrders.length || totals[sumField] !== expectedCents;
    }).length;
  }

  const collectedOrders = orders.filter(({ status }) => status === 'collected');
  const uncollectedOrders = orders.filter(
    ({ status, isActive }) => status === 'ready' && !isActive,
  );
  const ordersByDay = groupBy(
    [...collectedOrders, ...uncollectedOrders],
    (order) => `cafes/${order.cafeId}/dailyTotals/${order.pickupDate}`,
  );
  const ordersByMonth = groupBy(
    collectedOrders,
    (order) => `users/${order.customerId}/monthlyTotals/${order.pickupDate.slice(0, 7)}`,
  );
  return (
    (await compareTotals('dailyTotals', 'revenueCents', ordersByDay)) +
    (await compareTotals('monthlyTotals', 'spentCents', ordersByMonth))
  );
}
