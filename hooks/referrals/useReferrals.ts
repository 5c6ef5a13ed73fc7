import { useUser } from '@/contexts/UserContext';
import { watchReferrals } from '@/services/referrals';
import type { Referral } from '@/types/referral';

import type { PagedResult } from '../usePagedQuery';
import { useLiveList } from './useLiveList';

export function useReferrals(): PagedResult<Referral> {
  const { id: userId } = useUser();
  return useLiveList((maxCount) => watchReferrals(userId, maxCount));
}
