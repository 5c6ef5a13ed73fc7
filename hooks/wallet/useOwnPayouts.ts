import { useUser } from '@/contexts/UserContext';
import { watchOwnPayouts } from '@/services/payouts';
import type { Payout } from '@/types/payout';

import { useLiveList } from '../referrals/useLiveList';
import type { PagedResult } from '../usePagedQuery';

export function useOwnPayouts(): PagedResult<Payout> {
  const { id: userId } = useUser();
  return useLiveList((maxCount) => watchOwnPayouts(userId, maxCount));
}
