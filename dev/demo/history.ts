import seedrandom from 'seedrandom';

import type { ServerContext } from '@/functions/src/core/context';

import type { DemoCafe } from './cafes';
import { createCustomerOrders } from './history/customerOrders';
import { writeDemoReviews } from './history/reviews';
import { writeOrders } from './writeOrders';

export async function loadDemoHistory(
  { db, now }: ServerContext,
  cafes: DemoCafe[],
): Promise<void> {
  const random = seedrandom('history');
  const orders = createCustomerOrders(cafes, now(), random);
  await writeOrders(db, orders);
  await writeDemoReviews(db, { cafes, orders, now: now(), random });
}
