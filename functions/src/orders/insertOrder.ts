import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';
import type { Promotion } from '@/types/promotion';

import { getOrders, getUsers } from '../core/collections';
import { requireCredit } from '../credit/ledger';
import { writeOrderCredit } from '../credit/orderCredit';
import { type ReleaseReservation, runWithReservedBudget } from './budgetReservations';
import { retryOnClaimConflict } from './claims';
import { countPromotionUse, hasCustomerUsesLeft } from './promotionUses';
import { claimSlotHold } from './slotHolds';
import {
  getUnpaidOrderList,
  requireUnpaidOrdersBelowLimit,
  writeUnpaidOrderList,
} from './unpaidOrders';

export type OrderDraft = Order & { customerId: string };

async function writeNewOrder(
  db: Firestore,
  transaction: Transaction,
  draft: OrderDraft,
  cafe: Cafe,
  promotion: Promotion | null,
): Promise<Order> {
  const { customerId, creditCents } = draft;
  const orderReference = getOrders(db).doc(draft.id);
  const [user, existingOrder, unpaidOrderList] = await transaction.getAll<object, object>(
    getUsers(db).doc(customerId),
    orderReference,
    getUnpaidOrderList(db, customerId),
  );
  if (!user?.exists) throw new RequestError('unauthenticated');
  if (existingOrder?.exists) throw new RequestError('order_state_changed');
  requireUnpaidOrdersBelowLimit(unpaidOrderList);
  if (creditCents > 0) await requireCredit(db, transaction, customerId, creditCents);
  if (promotion && !(await hasCustomerUsesLeft(db, customerId, promotion, transaction))) {
    throw new RequestError('promo_code_exhausted');
  }

  const order = { ...draft, slotHoldId: await claimSlotHold(db, transaction, cafe, draft) };
  transaction.create(orderReference, order);
  writeUnpaidOrderList(db, transaction, order);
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
  const commitOrder = (releaseReservation?: ReleaseReservation): Promise<Order> =>
    retryOnClaimConflict(() =>
      db.runTransaction(async (transaction) => {
        const order = await writeNewOrder(db, transaction, draft, cafe, promotion);
        releaseReservation?.(transaction);
        return order;
      }),
    );
  return promotion?.cafeId === null
    ? runWithReservedBudget(db, promotion, draft, commitOrder)
    : commitOrder();
}
