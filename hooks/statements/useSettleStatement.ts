import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { settleStatement } from '@/services/statements';

export function useSettleStatement(): UseMutationResult<
  CallableResponse<'settleStatement'>,
  Error,
  CallableInput<'settleStatement'>
> {
  return useMutation({ mutationFn: settleStatement });
}
