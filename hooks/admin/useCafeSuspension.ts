import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { CallableResponse } from '@/lib/api/callables';
import { setCafeSuspended } from '@/services/admin/cafes';
import { watchCafe } from '@/services/cafes';

import { setLiveData } from '../useLiveQuery';
import { MATCHING_ORDERS_KEY } from './useMatchingOrders';

/** The mutation's variable is the new value of `suspended`. */
export function useCafeSuspension(
  cafeId: string,
): UseMutationResult<CallableResponse<'setCafeSuspended'>, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (suspended) => setCafeSuspended({ cafeId, suspended }),
    onSuccess: ({ cafe }) => {
      setLiveData(watchCafe(cafeId), () => cafe);
      void queryClient.invalidateQueries({ queryKey: [MATCHING_ORDERS_KEY] });
    },
  });
}
