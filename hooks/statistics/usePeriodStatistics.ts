import { useMemo } from 'react';

import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import {
  calculatePeriodStatistics,
  getComparisonStartDate,
  type PeriodStatistics,
} from '@/lib/statistics/periodStatistics';
import { watchDailyTotals } from '@/services/statistics';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';

/** The figures of the `dayCount` days that end today. It reads at most `2 * dayCount` documents. */
export function usePeriodStatistics(
  cafeId: string,
  dayCount: number,
): LiveResult<PeriodStatistics> {
  const today = getBerlinDate(useNow(MINUTE_MS));
  const startDate = getComparisonStartDate(today, dayCount);
  const query = useLiveQuery(watchDailyTotals(cafeId, startDate, today));
  const data = useMemo(
    () => query.data && calculatePeriodStatistics(query.data, today, dayCount),
    [query.data, today, dayCount],
  );
  return { ...query, data };
}
