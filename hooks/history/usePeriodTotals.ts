import { useEffect } from 'react';

import { useUser } from '@/contexts/UserContext';
import { watchPeriodTotals } from '@/services/history/monthlyTotals';
import { useHistoryStore } from '@/store/historyStore';
import type { MonthlyTotals } from '@/types/spending';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';
import { useCurrentMonth } from './useCurrentMonth';

/** The totals of the 12 months up to `lastMonth`, live. The latest period is saved on the device. */
export function usePeriodTotals(lastMonth: string): LiveResult<MonthlyTotals[]> {
  const result = useLiveQuery(watchPeriodTotals(useUser().id, lastMonth));
  const savedTotals = useHistoryStore((state) => state.monthlyTotals);
  const isPersisted = lastMonth === useCurrentMonth();

  useEffect(() => {
    if (isPersisted && result.data) useHistoryStore.setState({ monthlyTotals: result.data });
  }, [isPersisted, result.data]);

  return isPersisted && savedTotals ? { ...result, data: result.data ?? savedTotals } : result;
}
