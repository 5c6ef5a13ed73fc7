import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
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

/**
 * Reserves `amountCents` of an app-wide promotion's budget, then runs `createOrder`. The busy
 * document is never locked: the reservation is an increment, and reading the document as of that
 * write shows whether it still fitted. Only a definite refusal releases it, so a crash can leave
 * budget unused but cannot overspend it.
 */
export async function runWithReservedBudget<Result>(
  db: Firestore,
  promotion: Promotion,
  amountCents: number,
  createOrder: () => Promise<Result>,
): Promise<Result> {
  const reference = getPromotions(db).doc(promotion.id);
  const { writeTime } = await reference.update({
    discountedCents: FieldValue.increment(amountCents),
  });
  try {
    const snapshot = await db.runTransaction((transaction) => transaction.get(reference), {
      readOnly: true,
      readTime: writeTime,
    });
    if (snapshot.get('discountedCents') > (promotion.budgetCents ?? Infinity)) {
      throw new RequestError('promo_code_exhausted');
    }
    return await createOrder();
  } catch (error) {
    if (error instanceof RequestError) {
      await reference.update({ discountedCents: FieldValue.increment(-amountCents) });
    }
    throw error;
  }
}

function writeUseCounts(
  db: Firestore,
  transaction: Transaction,
  { promotion, customerId }: Order,
  change: { useCount: number; discountedCents: number },
): void {
  if (!promotion) return;
  const useCount = FieldValue.increment(change.useCount);
  const discountedCents = FieldValue.increment(change.discountedCents);
  transaction.update(getPromotions(db).doc(promotion.id), { useCount, discountedCents });
  if (promotion.fundedBy === 'platform' && customerId !== null) {
    transaction.set(getCustomerUses(db, customerId, promotion.id), { useCount }, { merge: true });
  }
}

export function countPromotionUse(db: Firestore, transaction: Transaction, order: Order): void {
  // `runWithReservedBudget` has already added the discount of an app-wide promotion.
  const discountedCents = order.promotion?.fundedBy === 'platform' ? 0 : order.discountCents;
  writeUseCounts(db, transaction, order, { useCount: 1, discountedCents });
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
  writeUseCounts(db, transaction, order, {
    useCount: -1,
    discountedCents: 0 - order.discountCents,
  });
}
