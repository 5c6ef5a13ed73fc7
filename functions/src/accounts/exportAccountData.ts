import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';

import type { AccountExport } from '@/lib/api/accounts';
import { collectionPaths } from '@/lib/collectionPaths';
import { userSchema } from '@/types/user';

import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';

/** Whoever holds these can collect or pay an order, and an export is often passed on. */
const CREDENTIAL_FIELDS = ['pickupCode', 'pickupSecret', 'approvalUrl', 'token'];

function getCustomerQueries(db: Firestore, userId: string): Record<string, Query> {
  return {
    orders: db.collection(collectionPaths.orders).where('customerId', '==', userId),
    reviews: db.collection(collectionPaths.reviews).where('customerId', '==', userId),
    monthlyTotals: db.collection(collectionPaths.monthlyTotals(userId)),
    referrals: db.collection(collectionPaths.referrals).where('referrerId', '==', userId),
    creditEntries: db.collection(collectionPaths.creditEntries(userId)),
    payouts: db.collection(collectionPaths.payouts).where('userId', '==', userId),
  };
}

/** The café's tickets are left out: they are its customers' data. */
function getCafeQueries(db: Firestore, cafeId: string): Record<string, Query> {
  return {
    cafes: db.collection(collectionPaths.cafes).where('id', '==', cafeId),
    menuItems: db.collection(collectionPaths.menuItems(cafeId)),
    promotions: db.collection(collectionPaths.promotions).where('cafeId', '==', cafeId),
    dailyTotals: db.collection(collectionPaths.dailyTotals(cafeId)),
    settlements: db.collection(collectionPaths.settlements(cafeId)),
  };
}

function omitCredentials(record: DocumentData): DocumentData {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !CREDENTIAL_FIELDS.includes(field)),
  );
}

async function readRecords(query: Query): Promise<DocumentData[]> {
  const { docs } = await query.get();
  return docs
    .map((document) => omitCredentials(document.data()))
    .sort((left, right) => (left.createdAt ?? 0) - (right.createdAt ?? 0));
}

export async function exportAccountData(
  { db, now }: ServerContext,
  actor: Actor,
): Promise<AccountExport> {
  const queries = {
    ...(actor.role === 'customer' && getCustomerQueries(db, actor.id)),
    ...(actor.cafeId !== null && getCafeQueries(db, actor.cafeId)),
    devices: db.collection(collectionPaths.pushTokens).where('userId', '==', actor.id),
  };
  const records = await Promise.all(
    Object.entries(queries).map(async ([name, query]) => [name, await readRecords(query)] as const),
  );
  return { exportedAt: now(), user: userSchema.parse(actor), records: Object.fromEntries(records) };
}
