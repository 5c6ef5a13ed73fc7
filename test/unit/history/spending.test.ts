import { getFilterChoices } from '@/lib/history/filterChoices';
import { getPeriodMonths, rankCafes, sumTotals } from '@/lib/history/spending';
import { getMonthlyContribution } from '@/lib/totals/monthlyTotals';
import { buildCafe, buildOrder } from '@/test/support/builders';
import { buildCollectedOrder, TEN_PERCENT_OFF } from '@/test/support/pastOrders';

function buildTotals(
  month: string,
  cafeId: string,
  name: string,
  spentCents: number,
  orderCount = 1,
) {
  return {
    month,
    orderCount,
    spentCents,
    savedCents: 0,
    cafes: { [cafeId]: { name, orderCount, spentCents } },
  };
}

describe('getMonthlyContribution', () => {
  test('counts the total after the discount, and the discount as savings', () => {
    const order = buildCollectedOrder({ promotion: TEN_PERCENT_OFF });
    expect(getMonthlyContribution(order)).toMatchObject({ spentCents: 576, savedCents: 64 });
  });

  test('subtracts a partial refund', () => {
    expect(getMonthlyContribution(buildCollectedOrder({ refundedCents: 210 }))?.spentCents).toBe(
      430,
    );
  });

  test.each([
    ['2026-12-31T22:55:00Z', '2026-12'],
    ['2026-12-31T23:00:00Z', '2027-01'],
    ['2026-06-30T22:00:00Z', '2026-07'],
  ])('a pickup at %s belongs to the Berlin month %s', (time, expectedMonth) => {
    const order = buildCollectedOrder({ pickupAt: Date.parse(time) });
    expect(getMonthlyContribution(order)?.month).toBe(expectedMonth);
  });

  test.each(['paid', 'ready', 'cancelled', 'refunded'] as const)('ignores a %s order', (status) => {
    expect(getMonthlyContribution(buildOrder({ status }))).toBeNull();
  });
});

test('a period has 12 months, with zero for those without a document', () => {
  const stored = ['2026-01', '2026-02', '2027-01'].map((month) =>
    buildTotals(month, 'a', 'A', 500),
  );
  const sums = getPeriodMonths(stored, '2027-01').map((totals) => totals.spentCents);
  expect(sums).toEqual([500, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 500]);
});

describe('rankCafes', () => {
  test('sorts by spending', () => {
    const totals = sumTotals([
      buildTotals('2026-12', 'a', 'A', 300),
      buildTotals('2027-01', 'b', 'B', 900),
    ]);
    expect(rankCafes(totals).map((cafe) => cafe.id)).toEqual(['b', 'a']);
  });

  test('sums a renamed café under its latest name', () => {
    const totals = sumTotals([
      buildTotals('2026-12', 'a', 'Old', 300),
      buildTotals('2027-01', 'a', 'New', 900),
    ]);
    expect(rankCafes(totals)).toEqual([{ id: 'a', name: 'New', orderCount: 2, spentCents: 1200 }]);
  });

  test('leaves out a café whose orders were all refunded', () => {
    expect(rankCafes(buildTotals('2027-01', 'a', 'A', 0, 0))).toEqual([]);
  });
});

test('the filter offers the café and month of a refunded order, which has no totals', () => {
  const refundedOrder = buildOrder({ status: 'refunded' }, buildCafe({ id: 'b' }));
  expect(getFilterChoices([buildTotals('2026-11', 'a', 'A', 300)], [refundedOrder])).toMatchObject({
    cafes: [{ id: 'a' }, { id: 'b' }],
    months: ['2027-01', '2026-11'],
  });
});
