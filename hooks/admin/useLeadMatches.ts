import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { collapseWhitespace } from '@/lib/text';
import { fetchLeadMatches } from '@/services/leads';
import type { Lead, LeadMatch } from '@/types/referral';

import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 300;

/** An empty `searchText` searches for the lead's own name. */
export function useLeadMatches(lead: Lead, searchText: string): UseQueryResult<LeadMatch[]> {
  const cafeName = useDebouncedValue(collapseWhitespace(searchText), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['leadMatches', lead.id, lead.cafeId, lead.invitedCafeIds, cafeName],
    queryFn: () => fetchLeadMatches(lead.id, cafeName),
    placeholderData: keepPreviousData,
  });
}
