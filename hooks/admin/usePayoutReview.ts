import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { decidePayout, watchPayout } from '@/services/payouts';
import type { Payout, PayoutDecision } from '@/types/payout';

import { setLiveData, useLiveQuery } from '../useLiveQuery';

interface PayoutReview {
  payout: Payout;
  decision: UseMutationResult<Payout, Error, PayoutDecision>;
}

/** Keeps `listedPayout` up to date after it has left its list, and decides on it. */
export function usePayoutReview(listedPayout: Payout): PayoutReview {
  const liveQuery = watchPayout(listedPayout.id);
  const payout = useLiveQuery(liveQuery).data ?? listedPayout;
  const decision = useMutation({
    mutationFn: (status: PayoutDecision) => decidePayout({ payoutId: payout.id, status }),
    onSuccess: (decided) =>
      setLiveData(liveQuery, (current) =>
        current && current.timeline.length >= decided.timeline.length ? current : decided,
      ),
  });
  return { payout, decision };
}
