import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { setBusy } from '@/services/board/availability';
import { watchCafe } from '@/services/cafes';

import { setLiveData } from '../useLiveQuery';

export function useSetBusy(): UseMutationResult<
  CallableResponse<'setBusy'>,
  Error,
  CallableInput<'setBusy'>
> {
  return useMutation({
    mutationFn: setBusy,
    onSuccess: ({ cafe }) => setLiveData(watchCafe(cafe.id), () => cafe),
  });
}
