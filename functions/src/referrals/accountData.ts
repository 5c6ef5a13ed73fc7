import type { Firestore } from 'firebase-admin/firestore';

import { OPEN_PAYOUT_STATUSES } from '@/lib/referrals/payoutStates';
import type { Referral } from '@/types/referral';

import { getLeads, getPayouts, getReferrals } from './collections';

export async function hasOpenPayout(db: Firestore, userId: string): Promise<boolean> {
  const openPayouts = await getPayouts(db)
    .where('userId', '==', userId)
    .where('status', 'in', OPEN_PAYOUT_STATUSES)
    .limit(1)
    .get();
  return !openPayouts.empty;
}

function anonymizeReferral(db: Firestore, referral: Referral): Promise<void> {
  const leadReference = getLeads(db).doc(referral.leadId);
  return db.runTransaction(async (transaction) => {
    const lead = (await transaction.get(leadReference)).data();
    if (lead?.note?.referralId === referral.id) transaction.update(leadReference, { note: null });
    transaction.update(getReferrals(db).doc(referral.id), {
      referrerId: null,
      referrerName: null,
      note: null,
    });
  });
}

/**
 * Removes the user's id, name, notes and payout addresses. Idempotent. Call it before deleting
 * the wallet: until it has run, a reward or a returned payout can write to the wallet.
 */
export async function anonymizeReferralData(db: Firestore, userId: string): Promise<void> {
  const [referrals, payouts] = await Promise.all([
    getReferrals(db).where('referrerId', '==', userId).get(),
    getPayouts(db).where('userId', '==', userId).get(),
  ]);
  await Promise.all([
    ...referrals.docs.map((document) => anonymizeReferral(db, document.data())),
    ...payouts.docs.map(({ ref }) =>
      ref.update({ userId: null, userName: null, receiverEmail: null }),
    ),
  ]);
}
