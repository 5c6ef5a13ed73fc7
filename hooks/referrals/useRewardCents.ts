import { watchRewardCents } from '@/services/referrals';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** The reward that a referral submitted now would earn. */
export function useRewardCents(): LiveResult<number> {
  return useLiveQuery(watchRewardCents());
}
