import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { cancelPayout } from '@/services/payouts';
import type { Payout } from '@/types/payout';

export function useCancelPayout(): UseMutationResult<Payout, Error, string> {
  return useMutation({ mutationFn: cancelPayout });
}
