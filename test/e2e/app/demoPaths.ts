import { DEMO_CAFE_ID, DEMO_LOGINS } from '@/dev/demo/logins';
import { collectionPaths } from '@/lib/collectionPaths';

async function findFirstId(query): Promise<string> {
  return (await query.limit(1).get()).docs[0].id;
}

export const SIGNED_OUT_PATHS = [
  '/sign-in',
  '/sign-up',
  '/forgot-password',
  '/legal/notice',
  '/legal/privacy',
  '/legal/terms',
  '/legal/credits',
];

/** Returns the path of every screen of each role, on the demo data. */
export async function getDemoPaths(db) {
  const orders = db
    .collection(collectionPaths.orders)
    .where('customerId', '==', DEMO_LOGINS.customer.id);
  const readyOrderId = await findFirstId(orders.where('isActive', '==', true));
  const collectedOrderId = await findFirstId(
    orders
      .where('isActive', '==', false)
      .where('status', '==', 'collected')
      .orderBy('pickupAt', 'desc')
      .orderBy('id', 'desc'),
  );
  const referrals = await db
    .collection(collectionPaths.referrals)
    .where('referrerId', '==', DEMO_LOGINS.customer.id)
    .where('status', '==', 'contacted')
    .get();
  const referral = referrals.docs[0].data();

  return {
    customer: [
      '/discover',
      `/cafe/${DEMO_CAFE_ID}`,
      `/cafe/${DEMO_CAFE_ID}/reviews`,
      '/checkout',
      `/order/${readyOrderId}`,
      '/orders',
      `/order/${collectedOrderId}/details`,
      `/order/${collectedOrderId}/receipt`,
      '/spending',
      '/recommend',
      '/recommend/new',
      `/referral/${referral.id}`,
      '/wallet',
      '/wallet/payout',
      '/profile',
      '/delete-account',
      `/join/${referral.invitationCode}`,
    ],
    operator: [
      '/board',
      '/menu',
      '/menu/item/flat-white',
      '/menu/preview',
      '/promotions',
      '/promotion/cafe',
      '/statistics',
      `/statement/${DEMO_CAFE_ID}`,
      '/account',
      '/my-cafe',
      '/my-cafe/hours',
    ],
    admin: [
      '/admin/referrals',
      `/admin/referral/${referral.leadId}`,
      '/admin/payouts',
      '/admin/refunds',
      '/admin/cafes',
      `/admin/cafe/${DEMO_CAFE_ID}`,
      '/admin/promotions',
      '/promotion/app',
    ],
  };
}
