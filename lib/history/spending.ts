import type { CafeSpending, MonthlyTotals } from '@/types/spending';

import { createRange } from '../arrays';
import { addMonths } from '../berlinTime';
import { addCounters } from '../totals/counters';

export const PERIOD_MONTHS = 12;

export type RankedCafe = CafeSpending & { id: string };

function createEmptyTotals(month: string): MonthlyTotals {
  return { month, orderCount: 0, spentCents: 0, savedCents: 0, cafes: {} };
}

export function getPeriodStart(lastMonth: string): string {
  return addMonths(lastMonth, 1 - PERIOD_MONTHS);
}

/** A month without collected orders has no document; its totals are zero. */
export function getMonthTotals(stored: readonly MonthlyTotals[], month: string): MonthlyTotals {
  return stored.find((totals) => totals.month === month) ?? createEmptyTotals(month);
}

/** Returns the totals of each of the 12 months up to `lastMonth`, oldest first. */
export function getPeriodMonths(
  stored: readonly MonthlyTotals[],
  lastMonth: string,
): MonthlyTotals[] {
  const firstMonth = getPeriodStart(lastMonth);
  return createRange(PERIOD_MONTHS).map((index) =>
    getMonthTotals(stored, addMonths(firstMonth, index)),
  );
}

/** `months` must be oldest first: the sum has the last `month` and each café's latest name. */
export function sumTotals(months: readonly MonthlyTotals[]): MonthlyTotals {
  return months.reduce(addCounters, createEmptyTotals(''));
}

/** Highest spending first. A café whose orders were all refunded is left out. */
export function rankCafes({ cafes }: MonthlyTotals): RankedCafe[] {
  return Object.entries(cafes)
    .map(([id, spending]) => ({ id, ...spending }))
    .filter((cafe) => cafe.orderCount > 0)
    .sort((left, right) => right.spentCents - left.spentCents);
}
