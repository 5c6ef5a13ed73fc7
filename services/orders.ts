import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';

import { fetchDocument, fetchDocuments } from './firebase/documents';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';
import type { QuerySpec } from './firebase/querySpec';

const MAX_ACTIVE_ORDERS = 50;

function getActiveOrdersQuery(userId: string): QuerySpec {
  return {
    path: collectionPaths.orders,
    where: [
      ['customerId', '==', userId],
      ['isActive', '==', true],
    ],
    limit: MAX_ACTIVE_ORDERS,
  };
}

export function watchOrder(orderId: string): LiveQuery<Order | null> {
  return watchDocument(collectionPaths.orders, orderId);
}

export function fetchOrder(orderId: string): Promise<Order | null> {
  return fetchDocument(collectionPaths.orders, orderId);
}

export function watchActiveOrders(userId: string): LiveQuery<Order[]> {
  return watchDocuments(getActiveOrdersQuery(userId));
}

export function fetchActiveOrders(userId: string): Promise<Order[]> {
  return fetchDocuments(getActiveOrdersQuery(userId));
}
