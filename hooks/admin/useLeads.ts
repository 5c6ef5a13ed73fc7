import { watchLeads } from '@/services/leads';
import type { Lead, LeadQueue } from '@/types/referral';

import { useLiveList } from '../referrals/useLiveList';
import type { PagedResult } from '../usePagedQuery';

export function useLeads(queue: LeadQueue, cityId: string | null): PagedResult<Lead> {
  return useLiveList((maxCount) => watchLeads(queue, cityId, maxCount));
}
