import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { PayoutDetails } from '@/lib/referrals/formSchemas';
import { requestPayout } from '@/services/payouts';
import type { Payout } from '@/types/payout';

/** `requestId` changes only after a success, so a retry after a lost reply reserves nothing twice. */
export function useRequestPayout(): UseMutationResult<Payout, Error, PayoutDetails> {
  const [requestId, setRequestId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (details) => requestPayout({ ...details, requestId }),
    onSuccess: () => setRequestId(randomUUID()),
  });
}
