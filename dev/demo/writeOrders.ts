import type { Firestore } from 'firebase-admin/firestore';

import { getContributions } from '@/functions/src/totals/writeTotals';
import { collectionPaths } from '@/lib/collectionPaths';
import { addCounters, type Counters } from '@/lib/totals/counters';
import { type Order, ticketSchema } from '@/types/order';

import { type DocumentEntry, writeDocuments } from './writeDocuments';

/** Adds `orders` to the stored monthly and daily totals. Calls must not overlap. */
export async function addOrdersToTotals(db: Firestore, orders: Order[]): Promise<void> {
  const totals = new Map<string, Counters>();
  for (const [path, contribution] of orders.flatMap((order) => [...getContributions(order)])) {
    totals.set(path, addCounters(totals.get(path) ?? {}, contribution));
  }
  if (totals.size === 0) return;
  const snapshots = await db.getAll(...[...totals.keys()].map((path) => db.doc(path)));
  await writeDocuments(
    db,
    snapshots.map((snapshot) => {
      const { path } = snapshot.ref;
      return [path, addCounters(snapshot.data() ?? {}, totals.get(path) ?? {})];
    }),
  );
}

/** Stores finished orders in bulk, with the tickets and totals that the server would write. */
export async function writeOrders(db: Firestore, orders: Order[]): Promise<void> {
  const paidOrders = orders.filter((order) => order.statusTimes.paid !== undefined);
  await writeDocuments(db, [
    ...orders.map((order): DocumentEntry => [`${collectionPaths.orders}/${order.id}`, order]),
    ...paidOrders.map((order): DocumentEntry => [
      `${collectionPaths.tickets(order.cafeId)}/${order.id}`,
      ticketSchema.parse(order),
    ]),
  ]);
  await addOrdersToTotals(db, orders);
}
