import type { DeletionPreview } from '@/lib/api/accounts';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Wallet } from '@/types/credit';

import type { Actor } from '../core/authorization';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { queryActiveOrders } from '../orders/lookups';
import { hasOpenPayout } from '../referrals/accountData';

export async function previewAccountDeletion(
  { db }: ServerContext,
  { id: userId, cafeId }: Actor,
): Promise<DeletionPreview> {
  const activeOrdersQuery =
    cafeId === null
      ? queryActiveOrders(db, 'customerId', userId)
      : queryActiveOrders(db, 'cafeId', cafeId);
  const [activeOrders, wallet, isPayoutOpen] = await Promise.all([
    activeOrdersQuery.get(),
    getCollection<Wallet>(db, collectionPaths.wallets).doc(userId).get(),
    hasOpenPayout(db, userId),
  ]);

  const openOrders = activeOrders.docs
    .map((document) => document.data())
    // An operator never sees unpaid orders.
    .filter(({ status }) => cafeId === null || status !== 'pending_payment')
    .sort((left, right) => left.pickupAt - right.pickupAt)
    .map(({ id, cafe, status, pickupAt, totalCents }) => ({
      id,
      cafeName: cafe.name,
      status,
      pickupAt,
      totalCents,
    }));
  return {
    openOrders,
    availableCents: wallet.data()?.availableCents ?? 0,
    hasOpenPayout: isPayoutOpen,
  };
}
