import { randomInt } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { createRange, groupBy } from '@/lib/arrays';
import { canTakeOrders } from '@/lib/cafeStatus';
import { collectionPaths } from '@/lib/collectionPaths';
import { pickupSlots } from '@/lib/pickupSlots';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';

import { queryActiveOrders } from './lookups';

export function requireValidSlot(cafe: Cafe, pickupAt: number, now: number): void {
  if (!canTakeOrders(cafe)) throw new RequestError('cafe_not_accepting');
  const slots = pickupSlots(cafe, now);
  if (slots.length === 0) throw new RequestError('cafe_closed_today');
  if (!slots.includes(pickupAt)) throw new RequestError('slot_invalid');
}

export async function findFullSlots(db: Firestore, cafe: Cafe, now: number): Promise<number[]> {
  const { slotCapacity } = cafe;
  if (slotCapacity === null) return [];
  const { docs } = await queryActiveOrders(db, 'cafeId', cafe.id)
    .where('pickupAt', '>=', now)
    .select('pickupAt')
    .get();
  return [...groupBy(docs, (document): number => document.get('pickupAt'))]
    .filter(([, orders]) => orders.length >= slotCapacity)
    .map(([pickupAt]) => pickupAt);
}

/**
 * Returns the id of a new hold, or null if the café has no capacity limit. Concurrent checkouts
 * choose among the same ids, one for each unit of free capacity, so surplus commits fail with
 * ALREADY_EXISTS.
 */
export async function claimSlotHold(
  db: Firestore,
  transaction: Transaction,
  cafe: Cafe,
  { id: orderId, pickupAt }: Pick<Order, 'id' | 'pickupAt'>,
): Promise<string | null> {
  if (cafe.slotCapacity === null) return null;
  // Orders are counted instead of holds: one placed before the capacity was set has no hold.
  const { docs: activeOrders } = await queryActiveOrders(db, 'cafeId', cafe.id)
    .where('pickupAt', '==', pickupAt)
    .select('slotHoldId')
    .get();
  const freeCount = cafe.slotCapacity - activeOrders.length;
  if (freeCount <= 0) throw new RequestError('slot_full');

  const takenIds = new Set(activeOrders.map((document) => document.get('slotHoldId')));
  const freeIndexes = createRange(cafe.slotCapacity).filter(
    (index) => !takenIds.has(`${pickupAt}_${index}`),
  );
  const holdId = `${pickupAt}_${freeIndexes[randomInt(freeCount)]}`;
  transaction.create(db.collection(collectionPaths.slotHolds(cafe.id)).doc(holdId), { orderId });
  return holdId;
}

export function releaseSlotHold(db: Firestore, transaction: Transaction, order: Order): void {
  if (order.slotHoldId === null) return;
  transaction.delete(db.collection(collectionPaths.slotHolds(order.cafeId)).doc(order.slotHoldId));
}
