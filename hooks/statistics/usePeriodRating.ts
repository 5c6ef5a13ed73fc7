import { useQuery } from '@tanstack/react-query';

import { addDays, getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { fetchRatingSince } from '@/services/statistics';
import type { Cafe } from '@/types/cafe';
import type { PeriodRating } from '@/types/statistics';

import { useNow } from '../useNow';

/** The reviews of the `dayCount` days that end today. It reloads when `ratingCount` changes. */
export function usePeriodRating(
  { id, ratingCount }: Cafe,
  dayCount: number,
): PeriodRating | undefined {
  const startDate = addDays(getBerlinDate(useNow(MINUTE_MS)), 1 - dayCount);
  return useQuery({
    queryKey: ['periodRating', id, startDate, ratingCount],
    queryFn: () => fetchRatingSince(id, startDate),
  }).data;
}
