import { addDays, addMonths } from '@/lib/berlinTime';
import { watchDailyTotals } from '@/services/statistics';
import type { DailyTotals } from '@/types/statistics';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** The totals of each day of `month` that has orders, oldest first. */
export function useMonthDays(cafeId: string, month: string): LiveResult<DailyTotals[]> {
  const lastDate = addDays(`${addMonths(month, 1)}-01`, -1);
  const query = useLiveQuery(watchDailyTotals(cafeId, `${month}-01`, lastDate));
  return { ...query, data: query.data?.filter((totals) => totals.orderCount > 0) };
}
