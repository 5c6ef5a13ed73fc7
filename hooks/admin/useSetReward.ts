import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { setRewardCents } from '@/services/leads';
import { watchRewardCents } from '@/services/referrals';

import { setLiveData } from '../useLiveQuery';

export function useSetReward(): UseMutationResult<number, Error, number> {
  return useMutation({
    mutationFn: setRewardCents,
    onSuccess: (rewardCents) => setLiveData(watchRewardCents(), () => rewardCents),
  });
}
