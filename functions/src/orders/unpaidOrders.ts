import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import { MAX_UNPAID_ORDERS } from '@/lib/orderLimits';
import type { Order } from '@/types/order';

/** One document lists a customer's unpaid orders, so the limit holds for concurrent checkouts. */
export function getUnpaidOrderList(db: Firestore, customerId: string): DocumentReference {
  return db.collection(collectionPaths.rateLimits(customerId)).doc('unpaidOrders');
}

export function requireUnpaidOrdersBelowLimit(list: DocumentSnapshot | undefined): void {
  const orderIds: string[] = list?.get('orderIds') ?? [];
  if (orderIds.length >= MAX_UNPAID_ORDERS) throw new RequestError('too_many_unpaid_orders');
}

/** Adds the order to its customer's list or removes it, depending on its status. */
export function writeUnpaidOrderList(
  db: Firestore,
  transaction: Transaction,
  { id, customerId, status }: Order,
): void {
  if (customerId === null) return;
  const orderIds =
    status === 'pending_payment' ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id);
  transaction.set(getUnpaidOrderList(db, customerId), { orderIds }, { merge: true });
}
