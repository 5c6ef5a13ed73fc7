import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useUser } from '@/contexts/UserContext';
import { addMonths } from '@/lib/berlinTime';
import { getPeriodStart, PERIOD_MONTHS } from '@/lib/history/spending';
import { fetchEarliestMonth } from '@/services/history/monthlyTotals';
import type { MonthlyTotals } from '@/types/spending';

import type { LiveResult } from '../useLiveQuery';
import { useCurrentMonth } from './useCurrentMonth';
import { usePeriodTotals } from './usePeriodTotals';

export interface Spending {
  totals: LiveResult<MonthlyTotals[]>;
  currentMonth: string;
  /** The last of the 12 months that are shown. */
  lastMonth: string;
  selectedMonth: string;
  selectMonth: (month: string) => void;
  hasEarlierPeriod: boolean;
  hasLaterPeriod: boolean;
  shiftPeriod: (direction: -1 | 1) => void;
}

export function useSpending(): Spending {
  const userId = useUser().id;
  const currentMonth = useCurrentMonth();
  const [periodOffset, setPeriodOffset] = useState(0);
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const lastMonth = addMonths(currentMonth, periodOffset * PERIOD_MONTHS);
  const totals = usePeriodTotals(lastMonth);
  const { data: earliestMonth } = useQuery({
    queryKey: ['earliestMonth', userId],
    queryFn: () => fetchEarliestMonth(userId),
  });

  return {
    totals,
    currentMonth,
    lastMonth,
    selectedMonth: selectedMonth ?? lastMonth,
    selectMonth: setSelectedMonth,
    hasEarlierPeriod: !!earliestMonth && earliestMonth < getPeriodStart(lastMonth),
    hasLaterPeriod: periodOffset < 0,
    shiftPeriod: (direction) => {
      setPeriodOffset(periodOffset + direction);
      setSelectedMonth(null);
    },
  };
}
