import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUser } from '@/contexts/UserContext';
import { createHistoryRows, getOrderMonth, type HistoryRow } from '@/lib/history/historyRows';
import { getPeriodStart } from '@/lib/history/spending';
import { fetchMonthTotals } from '@/services/history/monthlyTotals';
import type { Order } from '@/types/order';
import type { MonthlyTotals } from '@/types/spending';

import { useCurrentMonth } from './useCurrentMonth';
import { usePeriodTotals } from './usePeriodTotals';

function combineTotals(results: UseQueryResult<MonthlyTotals | null>[]): MonthlyTotals[] {
  return results.flatMap((result) => result.data ?? []);
}

/** Groups `orders` by month. A month's sum is its stored total, however few of its orders are loaded. */
export function useHistoryRows(orders: Order[] | undefined): HistoryRow[] | undefined {
  const userId = useUser().id;
  const currentMonth = useCurrentMonth();
  const { data: latestTotals } = usePeriodTotals(currentMonth);

  const olderMonths = [...new Set(orders?.map(getOrderMonth))].filter(
    (month) => month < getPeriodStart(currentMonth),
  );
  const olderTotals = useQueries({
    queries: olderMonths.map((month) => ({
      queryKey: ['monthTotals', userId, month],
      queryFn: () => fetchMonthTotals(userId, month),
    })),
    combine: combineTotals,
  });

  return useMemo(
    () => orders && createHistoryRows(orders, [...olderTotals, ...(latestTotals ?? [])]),
    [orders, olderTotals, latestTotals],
  );
}
