import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectOrder } from '@/services/board/tickets';

import { TICKET_MUTATION_KEY } from './mutationKeys';

export function useCollectOrder(): UseMutationResult<
  CallableResponse<'collectOrder'>,
  Error,
  CallableInput<'collectOrder'>
> {
  return useMutation({ mutationKey: TICKET_MUTATION_KEY, mutationFn: collectOrder });
}
