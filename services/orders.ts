import { type DocumentReference, limit, type Query, query, where } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';

import { fetchDocument, fetchDocuments, getCollection, getDocument } from './firebase/documents';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

const MAX_ACTIVE_ORDERS = 50;

function getOrderDocument(orderId: string): DocumentReference<Order> {
  return getDocument<Order>(collectionPaths.orders, orderId);
}

function getActiveOrdersQuery(userId: string): Query<Order> {
  return query(
    getCollection<Order>(collectionPaths.orders),
    where('customerId', '==', userId),
    where('isActive', '==', true),
    limit(MAX_ACTIVE_ORDERS),
  );
}

export function watchOrder(orderId: string): LiveQuery<Order | null> {
  return watchDocument(getOrderDocument(orderId));
}

export function fetchOrder(orderId: string): Promise<Order | null> {
  return fetchDocument(getOrderDocument(orderId));
}

export function watchActiveOrders(userId: string): LiveQuery<Order[]> {
  return watchDocuments(`activeOrders/${userId}`, getActiveOrdersQuery(userId));
}

export function fetchActiveOrders(userId: string): Promise<Order[]> {
  return fetchDocuments(getActiveOrdersQuery(userId));
}
