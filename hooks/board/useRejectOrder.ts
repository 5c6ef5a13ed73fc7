import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { rejectOrder } from '@/services/board/tickets';

import { TICKET_MUTATION_KEY } from './mutationKeys';

export function useRejectOrder(): UseMutationResult<
  CallableResponse<'rejectOrder'>,
  Error,
  CallableInput<'rejectOrder'>
> {
  return useMutation({ mutationKey: TICKET_MUTATION_KEY, mutationFn: rejectOrder });
}
