import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Cafe } from '@/types/cafe';

import { getCafes } from '../core/collections';

export async function readCafe(
  db: Firestore,
  transaction: Transaction,
  cafeId: string,
): Promise<Cafe> {
  const cafe = (await transaction.get(getCafes(db).doc(cafeId))).data();
  if (!cafe) throw new RequestError('cafe_not_found');
  return cafe;
}

/** Returns the pickup time of each paid order that is still open. It locks no ticket. */
export async function fetchOpenPickupTimes(db: Firestore, cafeId: string): Promise<number[]> {
  const { docs } = await db
    .collection(collectionPaths.tickets(cafeId))
    .where('isActive', '==', true)
    .select('pickupAt')
    .get();
  return docs.map((ticket) => ticket.get('pickupAt'));
}
