import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { submitReferral, watchReferral } from '@/services/referrals';

import { setLiveData } from '../useLiveQuery';

export function useSubmitReferral(): UseMutationResult<
  CallableResponse<'submitReferral'>,
  Error,
  CallableInput<'submitReferral'>
> {
  return useMutation({
    mutationFn: submitReferral,
    onSuccess: (response) => {
      if (response.outcome === 'already_partner') return;
      setLiveData(watchReferral(response.referral.id), () => response.referral);
    },
  });
}
