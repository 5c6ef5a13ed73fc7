import { limit, query, where } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';

import { getCollection, getDocument } from './firebase/documents';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

const MAX_ACTIVE_ORDERS = 50;

export function watchOrder(orderId: string): LiveQuery<Order | null> {
  return watchDocument(getDocument<Order>(collectionPaths.orders, orderId));
}

export function watchActiveOrders(userId: string): LiveQuery<Order[]> {
  return watchDocuments(
    `activeOrders/${userId}`,
    query(
      getCollection<Order>(collectionPaths.orders),
      where('customerId', '==', userId),
      where('isActive', '==', true),
      limit(MAX_ACTIVE_ORDERS),
    ),
  );
}
