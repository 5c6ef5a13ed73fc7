import { calculatePeriodStatistics } from '@/lib/statistics/periodStatistics';
import { createEmptyTotals } from '@/lib/totals/dailyTotals';
import type { DailyTotals } from '@/types/statistics';

/** The period is 2 to 8 January; the comparison period is 26 December to 1 January. */
function calculateWeek(totalsByDate: Record<string, Partial<DailyTotals>>) {
  const days = Object.entries(totalsByDate).map(([date, totals]) => ({
    ...createEmptyTotals(date),
    ...totals,
  }));
  return calculatePeriodStatistics(days, '2027-01-08', 7);
}

function buildSales(name: string, quantity: number) {
  return { name, illustration: 'croissant', quantity, salesCents: quantity * 100 } as const;
}

test('days without orders are filled with zeros', () => {
  const { days } = calculateWeek({
    '2027-01-02': { orderCount: 3 },
    '2027-01-08': { orderCount: 1 },
  });
  expect(days.map((day) => day.orderCount)).toEqual([3, 0, 0, 0, 0, 0, 1]);
});

test('the change compares with exactly the seven days before', () => {
  const { revenueCents } = calculateWeek({
    '2026-12-25': { revenueCents: 9999 },
    '2026-12-26': { revenueCents: 300 },
    '2027-01-01': { revenueCents: 500 },
    '2027-01-02': { revenueCents: 1000 },
  });
  expect(revenueCents).toEqual({ value: 1000, changePercent: 25 });
});

test('there is no change against a period without orders', () => {
  expect(calculateWeek({ '2027-01-05': { orderCount: 2 } }).orderCount.changePercent).toBeNull();
});

test('the average order of an empty period is 0', () => {
  expect(calculateWeek({}).averageOrderCents.value).toBe(0);
});

test('top items are ranked by their quantity over the whole period', () => {
  const { topItems } = calculateWeek({
    '2027-01-04': { items: { tea: buildSales('Tea', 3), roll: buildSales('Roll', 2) } },
    '2027-01-05': { items: { roll: buildSales('Roll', 2) } },
  });
  expect(topItems).toMatchObject([
    { name: 'Roll', quantity: 4 },
    { name: 'Tea', quantity: 3 },
  ]);
});

test('a renamed item is listed once, under its latest name', () => {
  const { topItems } = calculateWeek({
    '2027-01-04': { items: { roll: buildSales('Roll', 1) } },
    '2027-01-05': { items: { roll: buildSales('Butter roll', 1) } },
  });
  expect(topItems.map((item) => item.name)).toEqual(['Butter roll']);
});

test('an item whose only order was refunded is not a top item', () => {
  expect(
    calculateWeek({ '2027-01-04': { items: { tea: buildSales('Tea', 0) } } }).topItems,
  ).toEqual([]);
});

test('the hours extend to the earliest and the latest order', () => {
  const { hours } = calculateWeek({ '2027-01-04': { hours: { 5: 1, 23: 2 } } });
  expect([hours.at(0), hours.at(-1)]).toEqual([
    { hour: 5, orderCount: 1 },
    { hour: 23, orderCount: 2 },
  ]);
});
