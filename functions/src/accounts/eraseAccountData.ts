import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';

import { getOrders, getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import { anonymizeCustomerOrders, endCustomerOrders } from '../orders/accountOrders';
import { endCafeOrders } from '../orders/cafeAvailability';
import { anonymizeReferralData } from '../referrals/accountData';
import { anonymizeReviews } from '../reviews/anonymizeReviews';
import { syncCafeTiles } from '../tiles/syncCafeTiles';
import type { AccountDeletion } from './collections';

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function updateMatches(query: Query, changes: DocumentData): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.update(ref, changes)), writer.close()]);
}

async function closeCafe(context: ServerContext, cafeId: string): Promise<void> {
  await syncCafeTiles(context.db, cafeId);
  await endCafeOrders(context, cafeId);
  for (const path of [collectionPaths.promotions, collectionPaths.promotionCodes]) {
    await deleteMatches(context.db.collection(path).where('cafeId', '==', cafeId));
  }
}

async function anonymizeAuditTrail(db: Firestore, userId: string): Promise<void> {
  const entries = db.collection(collectionPaths.auditEntries);
  await updateMatches(entries.where('adminId', '==', userId), { adminId: null, adminName: null });

  // The entry of an admin's refund repeats the message to the customer, which can name them.
  const refundedOrders = await getOrders(db)
    .where('customerId', '==', userId)
    .where('refund.reason', '==', 'admin')
    .select()
    .get();
  for (const { ref } of refundedOrders.docs) {
    await updateMatches(entries.where('recordPath', '==', ref.path), { detail: '' });
  }
}

/** Removes everything that identifies the user. Every step is idempotent. */
export async function eraseAccountData(
  context: ServerContext,
  { userId, cafeId }: AccountDeletion,
): Promise<void> {
  const { db } = context;
  await deleteMatches(db.collection(collectionPaths.pushTokens).where('userId', '==', userId));
  if (cafeId !== null) await closeCafe(context, cafeId);
  await anonymizeAuditTrail(db, userId);
  await endCustomerOrders(context, userId);
  await anonymizeCustomerOrders(context, userId);
  await anonymizeReviews(db, userId);
  await anonymizeReferralData(db, userId);
  // Last, because a refund or a reward writes to these while a document still names the user.
  await db.collection(collectionPaths.wallets).doc(userId).delete();
  await db.recursiveDelete(getUsers(db).doc(userId));
}
