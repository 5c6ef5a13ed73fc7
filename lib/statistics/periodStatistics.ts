import type { DailyTotals, ItemSales } from '@/types/statistics';

import { createRange } from '../arrays';
import { addDays } from '../berlinTime';
import { createEmptyTotals, sumDailyTotals } from '../totals/dailyTotals';

export const PERIOD_LENGTHS = [7, 30, 90] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

const TOP_ITEM_COUNT = 5;

/** The hours chart always spans these hours, and grows to include every hour with an order. */
const DEFAULT_HOUR_RANGE = [7, 17];

interface Metric {
  value: number;
  /** In whole percent, against the period before; null if that period's value is 0. */
  changePercent: number | null;
}

export interface PeriodStatistics {
  /** Every date of the period, oldest first, including those without orders. */
  days: DailyTotals[];
  revenueCents: Metric;
  orderCount: Metric;
  averageOrderCents: Metric;
  notCollectedCount: number;
  topItems: (ItemSales & { itemId: string })[];
  hours: { hour: number; orderCount: number }[];
}

/** Returns the first date of the comparison period, which directly precedes the period. */
export function getComparisonStartDate(today: string, dayCount: number): string {
  return addDays(today, 1 - 2 * dayCount);
}

function createMetric(value: number, previousValue: number): Metric {
  const changePercent =
    previousValue === 0 ? null : Math.round((value / previousValue) * 100) - 100;
  return { value, changePercent };
}

function getAverageOrderCents({ revenueCents, orderCount }: DailyTotals): number {
  return orderCount === 0 ? 0 : Math.round(revenueCents / orderCount);
}

function getTopItems({ items }: DailyTotals): PeriodStatistics['topItems'] {
  return Object.entries(items)
    .map(([itemId, sales]) => ({ ...sales, itemId }))
    .filter((item) => item.quantity > 0)
    .sort((left, right) => right.quantity - left.quantity || right.salesCents - left.salesCents)
    .slice(0, TOP_ITEM_COUNT);
}

function getHours({ hours }: DailyTotals): PeriodStatistics['hours'] {
  const allHours = createRange(24).map((hour) => ({ hour, orderCount: hours[hour] ?? 0 }));
  const usedHours = allHours.filter(({ orderCount }) => orderCount > 0).map(({ hour }) => hour);
  const shownHours = [...DEFAULT_HOUR_RANGE, ...usedHours];
  return allHours.slice(Math.min(...shownHours), Math.max(...shownHours) + 1);
}

/** Summarizes the `dayCount` days that end with `today`. */
export function calculatePeriodStatistics(
  dailyTotals: readonly DailyTotals[],
  today: string,
  dayCount: number,
): PeriodStatistics {
  const totalsByDate = new Map(dailyTotals.map((totals) => [totals.date, totals]));
  const startDate = getComparisonStartDate(today, dayCount);
  const allDays = createRange(2 * dayCount)
    .map((index) => addDays(startDate, index))
    .map((date) => totalsByDate.get(date) ?? createEmptyTotals(date));
  const days = allDays.slice(dayCount);
  const current = sumDailyTotals(days);
  const previous = sumDailyTotals(allDays.slice(0, dayCount));

  return {
    days,
    revenueCents: createMetric(current.revenueCents, previous.revenueCents),
    orderCount: createMetric(current.orderCount, previous.orderCount),
    averageOrderCents: createMetric(getAverageOrderCents(current), getAverageOrderCents(previous)),
    notCollectedCount: current.notCollectedCount,
    topItems: getTopItems(current),
    hours: getHours(current),
  };
}
