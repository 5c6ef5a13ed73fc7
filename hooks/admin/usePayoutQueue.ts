import { watchPayoutQueue } from '@/services/payouts';
import type { Payout, PayoutQueue } from '@/types/payout';

import { useLiveList } from '../referrals/useLiveList';
import type { PagedResult } from '../usePagedQuery';

export function usePayoutQueue(queue: PayoutQueue): PagedResult<Payout> {
  return useLiveList((maxCount) => watchPayoutQueue(queue, maxCount));
}
