import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import { OPEN_REFERRAL_STATUSES, sumPendingRewards } from '@/lib/referrals/referralStates';
import { DEFAULT_REFERRAL_SETTINGS, REFERRAL_SETTINGS_ID } from '@/lib/referrals/settings';
import type { Referral, ReferralSettings } from '@/types/referral';

import { callFunction } from './firebase/callFunction';
import { type LiveQuery, mapLiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

export function watchReferrals(userId: string, maxCount: number): LiveQuery<Referral[]> {
  return watchDocuments({
    path: collectionPaths.referrals,
    where: [['referrerId', '==', userId]],
    orderBy: { updatedAt: 'desc' },
    limit: maxCount,
  });
}

/** The limit on open referrals bounds this query. */
export function watchPendingCents(userId: string): LiveQuery<number> {
  const openReferrals = watchDocuments<Referral>({
    path: collectionPaths.referrals,
    where: [
      ['referrerId', '==', userId],
      ['status', 'in', OPEN_REFERRAL_STATUSES],
    ],
  });
  return mapLiveQuery(openReferrals, sumPendingRewards);
}

export function watchReferral(referralId: string): LiveQuery<Referral | null> {
  return watchDocument<Referral>(collectionPaths.referrals, referralId);
}

export function watchRewardCents(): LiveQuery<number> {
  return mapLiveQuery(
    watchDocument<ReferralSettings>(collectionPaths.settings, REFERRAL_SETTINGS_ID),
    (settings) => (settings ?? DEFAULT_REFERRAL_SETTINGS).rewardCents,
  );
}

export function submitReferral(
  input: CallableInput<'submitReferral'>,
): Promise<CallableResponse<'submitReferral'>> {
  return callFunction('submitReferral', input);
}
