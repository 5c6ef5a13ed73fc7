import { watchLeadReferrals } from '@/services/leads';
import type { Referral } from '@/types/referral';

import { useLiveList } from '../referrals/useLiveList';
import type { PagedResult } from '../usePagedQuery';

export function useLeadReferrals(leadId: string): PagedResult<Referral> {
  return useLiveList((maxCount) => watchLeadReferrals(leadId, maxCount));
}
