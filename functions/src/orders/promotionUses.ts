import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';
import type { Promotion } from '@/types/promotion';

import { getCollection, getPromotions } from '../core/collections';

function getCustomerUses(
  db: Firestore,
  customerId: string,
  promotionId: string,
): DocumentReference<{ useCount: number }> {
  const path = collectionPaths.promotionUses(customerId);
  return getCollection<{ useCount: number }>(db, path).doc(promotionId);
}

/** With `transaction`, the answer holds until that transaction commits. */
export async function hasCustomerUsesLeft(
  db: Firestore,
  customerId: string,
  promotion: Promotion,
  transaction?: Transaction,
): Promise<boolean> {
  if (promotion.maxUsesPerCustomer === null) return true;
  const reference = getCustomerUses(db, customerId, promotion.id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return (snapshot.data()?.useCount ?? 0) < promotion.maxUsesPerCustomer;
}

function writeUseCounts(
  db: Firestore,
  transaction: Transaction,
  { promotion, customerId, discountCents }: Order,
  sign: 1 | -1,
): void {
  if (!promotion) return;
  const useCount = FieldValue.increment(sign);
  // `|| 0` avoids -0, which Firestore stores as a double.
  const discountedCents = FieldValue.increment(sign * discountCents || 0);
  transaction.update(getPromotions(db).doc(promotion.id), { useCount, discountedCents });
  if (promotion.fundedBy === 'platform' && customerId !== null) {
    transaction.set(getCustomerUses(db, customerId, promotion.id), { useCount }, { merge: true });
  }
}

export function countPromotionUse(db: Firestore, transaction: Transaction, order: Order): void {
  writeUseCounts(db, transaction, order, 1);
}

export async function releasePromotionUse(
  db: Firestore,
  transaction: Transaction,
  order: Order,
): Promise<void> {
  if (!order.promotion) return;
  // Updating a deleted promotion would fail the commit, and the order could never be refunded.
  const { exists } = await getPromotions(db).doc(order.promotion.id).get();
  if (!exists) return;
  writeUseCounts(db, transaction, order, -1);
}
