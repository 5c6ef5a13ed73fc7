import { useUser } from '@/contexts/UserContext';
import { watchPendingCents } from '@/services/referrals';
import type { CreditSummary } from '@/types/referral';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';
import { useWallet } from '../useWallet';

export function useCreditSummary(): LiveResult<CreditSummary> {
  const wallet = useWallet();
  const pending = useLiveQuery(watchPendingCents(useUser().id));
  return {
    data:
      wallet.data && pending.data !== undefined
        ? { ...wallet.data, pendingCents: pending.data }
        : undefined,
    error: wallet.error ?? pending.error,
    refetch: () => {
      wallet.refetch();
      pending.refetch();
    },
  };
}
