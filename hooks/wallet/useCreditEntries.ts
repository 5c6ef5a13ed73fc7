import { useUser } from '@/contexts/UserContext';
import { watchCreditEntries } from '@/services/creditEntries';
import type { CreditEntry } from '@/types/credit';

import { useLiveList } from '../referrals/useLiveList';
import type { PagedResult } from '../usePagedQuery';

export function useCreditEntries(): PagedResult<CreditEntry> {
  const { id: userId } = useUser();
  return useLiveList((maxCount) => watchCreditEntries(userId, maxCount));
}
