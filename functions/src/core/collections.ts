import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';
import type { Promotion } from '@/types/promotion';
import type { User } from '@/types/user';

/** The cast is sound only for collections whose shape the server or the rules control. */
export function getCollection<Data>(db: Firestore, path: string): CollectionReference<Data> {
  return db.collection(path) as CollectionReference<Data>;
}

export function getUsers(db: Firestore): CollectionReference<User> {
  return getCollection(db, collectionPaths.users);
}

export function getCafes(db: Firestore): CollectionReference<Cafe> {
  return getCollection(db, collectionPaths.cafes);
}

export function getOrders(db: Firestore): CollectionReference<Order> {
  return getCollection(db, collectionPaths.orders);
}

export function getPromotions(db: Firestore): CollectionReference<Promotion> {
  return getCollection(db, collectionPaths.promotions);
}
