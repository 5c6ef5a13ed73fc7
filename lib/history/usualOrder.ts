import type { Order } from '@/types/order';

import { groupBy } from '../arrays';
import { getLineKey } from '../orderLines';

const MIN_REPEAT_COUNT = 2;

/** Equal for the same items, options and quantities at the same café, in any line order. */
function getContentKey({ cafeId, lines }: Order): string {
  const lineKeys = lines.map((line) => `${line.quantity}:${getLineKey(line)}`);
  return JSON.stringify([cafeId, ...lineKeys.sort()]);
}

/**
 * Returns the latest instance of the most frequently collected order, or null if none repeats.
 * `orders` must be newest first, so that the more recent one wins a tie.
 */
export function findUsualOrder(orders: readonly Order[]): Order | null {
  const collectedOrders = orders.filter((order) => order.status === 'collected');
  const groups = groupBy(collectedOrders, getContentKey);
  let largestGroup: Order[] = [];
  for (const group of groups.values()) {
    if (group.length >= MIN_REPEAT_COUNT && group.length > largestGroup.length) {
      largestGroup = group;
    }
  }
  return largestGroup[0] ?? null;
}
