import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { Offer, Promotion } from '@/types/promotion';

import { getPromotions } from '../core/collections';

/** Returns the document whose `offers` field publishes the promotions of `cafeId`. */
export function getOffersDocument(db: Firestore, cafeId: string | null): DocumentReference {
  return cafeId === null
    ? db.collection(collectionPaths.settings).doc('offers')
    : db.collection(collectionPaths.cafes).doc(cafeId);
}

export function toOffer({ kind, value, startsAt, endsAt, code }: Promotion): Offer {
  return { kind, value, startsAt, endsAt, requiresCode: code !== null };
}

/** Returns the offers of the other active promotions in the same scope that have not ended. */
export async function readOtherOffers(
  db: Firestore,
  transaction: Transaction,
  { id, cafeId }: Promotion,
  today: string,
): Promise<Offer[]> {
  // Locking the offers document serializes the writers of one scope. The promotions are read
  // outside the transaction, because checkouts increment their counters.
  await transaction.get(getOffersDocument(db, cafeId));
  const { docs } = await getPromotions(db)
    .where('cafeId', '==', cafeId)
    .where('active', '==', true)
    .where('endsAt', '>=', today)
    .get();
  return docs.filter((document) => document.id !== id).map((document) => toOffer(document.data()));
}
