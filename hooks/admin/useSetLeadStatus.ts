import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput } from '@/lib/api/callables';
import { setLeadStatus, watchLead } from '@/services/leads';
import type { Lead } from '@/types/referral';

import { setLiveData } from '../useLiveQuery';

export function useSetLeadStatus(): UseMutationResult<Lead, Error, CallableInput<'setLeadStatus'>> {
  return useMutation({
    mutationFn: setLeadStatus,
    onSuccess: (lead) =>
      setLiveData(watchLead(lead.id), (current) =>
        current && current.revision >= lead.revision ? current : lead,
      ),
  });
}
