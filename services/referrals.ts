import { limit, orderBy, type Query, query, where } from 'firebase/firestore';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import { OPEN_REFERRAL_STATUSES, sumPendingRewards } from '@/lib/referrals/referralStates';
import { DEFAULT_REFERRAL_SETTINGS, REFERRAL_SETTINGS_ID } from '@/lib/referrals/settings';
import type { Referral, ReferralSettings } from '@/types/referral';

import { callFunction } from './firebase/callFunction';
import { getCollection, getDocument } from './firebase/documents';
import { type LiveQuery, mapLiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

function getOwnReferralsQuery(userId: string): Query<Referral> {
  return query(
    getCollection<Referral>(collectionPaths.referrals),
    where('referrerId', '==', userId),
  );
}

export function watchReferrals(userId: string, maxCount: number): LiveQuery<Referral[]> {
  return watchDocuments(
    `referrals:${userId}:${maxCount}`,
    query(getOwnReferralsQuery(userId), orderBy('updatedAt', 'desc'), limit(maxCount)),
  );
}

/** The limit on open referrals bounds this query. */
export function watchPendingCents(userId: string): LiveQuery<number> {
  const openReferrals = watchDocuments(
    `pendingCents:${userId}`,
    query(getOwnReferralsQuery(userId), where('status', 'in', OPEN_REFERRAL_STATUSES)),
  );
  return mapLiveQuery(openReferrals, sumPendingRewards);
}

export function watchReferral(referralId: string): LiveQuery<Referral | null> {
  return watchDocument(getDocument<Referral>(collectionPaths.referrals, referralId));
}

export function watchRewardCents(): LiveQuery<number> {
  return mapLiveQuery(
    watchDocument(getDocument<ReferralSettings>(collectionPaths.settings, REFERRAL_SETTINGS_ID)),
    (settings) => (settings ?? DEFAULT_REFERRAL_SETTINGS).rewardCents,
  );
}

export function submitReferral(
  input: CallableInput<'submitReferral'>,
): Promise<CallableResponse<'submitReferral'>> {
  return callFunction('submitReferral', input);
}
