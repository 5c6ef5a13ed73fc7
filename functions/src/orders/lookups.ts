import type { Firestore, Query } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';

import { getCafes, getOrders } from '../core/collections';

/** Another customer's order is reported as missing, so that its existence stays private. */
export async function requireCustomerOrder(
  db: Firestore,
  customerId: string,
  orderId: string,
): Promise<Order> {
  const order = (await getOrders(db).doc(orderId).get()).data();
  if (order?.customerId !== customerId) throw new RequestError('order_not_found');
  return order;
}

export async function requireCafe(db: Firestore, cafeId: string): Promise<Cafe> {
  const cafe = (await getCafes(db).doc(cafeId).get()).data();
  if (!cafe) throw new RequestError('cafe_not_found');
  return cafe;
}

export async function findOrderByReference(
  db: Firestore,
  field: 'paypalOrderId' | 'paymentRef',
  value: string,
): Promise<Order | undefined> {
  const snapshot = await getOrders(db).where(field, '==', value).limit(1).get();
  return snapshot.docs[0]?.data();
}

export function queryActiveOrders(
  db: Firestore,
  field: 'cafeId' | 'customerId',
  value: string,
): Query<Order> {
  return getOrders(db).where(field, '==', value).where('isActive', '==', true);
}
