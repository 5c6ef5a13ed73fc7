import { randomInt } from 'node:crypto';
import { type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { addDays, DAY_MS, getBerlinDate } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';

import { getOrders } from '../core/collections';
import { getCollectionDeadline } from './deadlines';

const CODE_LENGTH = 4;

/** An order for shortly before midnight can still be collected on the next date. */
function getCollectionDates(order: Order): Set<string> {
  return new Set([order.pickupDate, getBerlinDate(getCollectionDeadline(order) - 1)]);
}

/** Draws a code. The commit fails with ALREADY_EXISTS if the café has used it on that date. */
export function claimPickupCode(db: Firestore, transaction: Transaction, order: Order): string {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codes = db.collection(collectionPaths.pickupCodes(order.cafeId));
  const expiresAt = Timestamp.fromMillis(order.pickupAt + 2 * DAY_MS);
  for (const date of getCollectionDates(order)) {
    transaction.create(codes.doc(`${date}_${code}`), { orderId: order.id, expiresAt });
  }
  return code;
}

export async function findOrderByPickupCode(
  db: Firestore,
  cafeId: string,
  code: string,
  now: number,
): Promise<Order | undefined> {
  const today = getBerlinDate(now);
  const snapshot = await getOrders(db)
    .where('cafeId', '==', cafeId)
    .where('pickupCode', '==', code)
    .where('pickupDate', 'in', [today, addDays(today, -1)])
    .get();
  return snapshot.docs
    .map((document) => document.data())
    .find((order) => getCollectionDates(order).has(today));
}
