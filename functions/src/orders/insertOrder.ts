import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import { MAX_UNPAID_ORDERS } from '@/lib/orderLimits';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';
import type { Promotion } from '@/types/promotion';

import { getOrders, getUsers } from '../core/collections';
import { requireCredit } from '../credit/ledger';
import { writeOrderCredit } from '../credit/orderCredit';
import { retryOnClaimConflict } from './claims';
import { countPromotionUse, hasCustomerUsesLeft, runWithReservedBudget } from './promotionUses';
import { claimSlotHold } from './slotHolds';

export type OrderDraft = Order & { customerId: string };

async function requireUnpaidOrdersBelowLimit(db: Firestore, customerId: string): Promise<void> {
  const snapshot = await getOrders(db)
    .where('customerId', '==', customerId)
    .where('status', '==', 'pending_payment')
    .count()
    .get();
  if (snapshot.data().count >= MAX_UNPAID_ORDERS) throw new RequestError('too_many_unpaid_orders');
}

async function writeNewOrder(
  db: Firestore,
  transaction: Transaction,
  draft: OrderDraft,
  cafe: Cafe,
  promotion: Promotion | null,
): Promise<Order> {
  const { customerId, creditCents } = draft;
  const orderReference = getOrders(db).doc(draft.id);
  // Reading and writing this document serializes the checkouts of one customer.
  const checkoutLock = db.collection(collectionPaths.rateLimits(customerId)).doc('checkout');
  const [user, existingOrder] = await transaction.getAll<object, object>(
    getUsers(db).doc(customerId),
    orderReference,
    checkoutLock,
  );
  if (!user?.exists) throw new RequestError('unauthenticated');
  if (existingOrder?.exists) throw new RequestError('order_state_changed');
  await requireUnpaidOrdersBelowLimit(db, customerId);
  if (creditCents > 0) await requireCredit(db, transaction, customerId, creditCents);
  if (promotion && !(await hasCustomerUsesLeft(db, customerId, promotion, transaction))) {
    throw new RequestError('promo_code_exhausted');
  }

  const order = { ...draft, slotHoldId: await claimSlotHold(db, transaction, cafe, draft) };
  transaction.create(orderReference, order);
  transaction.set(checkoutLock, { orderId: order.id });
  writeOrderCredit(db, transaction, order, 'order', order.createdAt);
  countPromotionUse(db, transaction, order);
  return order;
}

/** Stores a new order together with its slot hold, its credit and its promotion use. */
export function insertOrder(
  db: Firestore,
  draft: OrderDraft,
  cafe: Cafe,
  promotion: Promotion | null,
): Promise<Order> {
  const commitOrder = (): Promise<Order> =>
    retryOnClaimConflict(() =>
      db.runTransaction((transaction) => writeNewOrder(db, transaction, draft, cafe, promotion)),
    );
  return promotion?.cafeId === null
    ? runWithReservedBudget(db, promotion, draft.discountCents, commitOrder)
    : commitOrder();
}
