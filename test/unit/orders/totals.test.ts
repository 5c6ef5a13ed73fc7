import { addCounters, hasNonZeroCounter, negateCounters } from '@/lib/totals/counters';
import { getDailyContribution } from '@/lib/totals/dailyTotals';
import { getMonthlyContribution } from '@/lib/totals/monthlyTotals';
import { buildOrder, buildOrderLines, DEFAULT_NOW } from '@/test/support/builders';

const promotion = { id: 'p', code: null, kind: 'percent', value: 10, fundedBy: 'cafe' } as const;
const notCollectedOrder = buildOrder({
  status: 'ready',
  isActive: false,
  notCollectedAt: DEFAULT_NOW,
});

describe('counters', () => {
  test('adds nested numbers and keeps the newer label', () => {
    const left = { count: 1, items: { a: { name: 'Old', quantity: 1 } } };
    const right = { count: 2, items: { a: { name: 'New', quantity: 3 } } };
    expect(addCounters(left, right)).toEqual({
      count: 3,
      items: { a: { name: 'New', quantity: 4 } },
    });
  });

  test('a tree and its negation add up to zero', () => {
    const counters = { count: 1, items: { a: { name: 'Latte', quantity: 2 } } };
    expect(hasNonZeroCounter(addCounters(counters, negateCounters(counters)))).toBe(false);
  });
});

describe("a café's daily totals", () => {
  test.each(['pending_payment', 'paid', 'preparing', 'ready', 'cancelled', 'refunded'] as const)(
    'exclude a %s order',
    (status) => {
      expect(getDailyContribution(buildOrder({ status }))).toBeNull();
    },
  );

  test('count a collected order after its discount, in its Berlin hour', () => {
    expect(getDailyContribution(buildOrder({ status: 'collected', promotion }))).toMatchObject({
      date: '2027-01-08',
      revenueCents: 576,
      cafeDiscountCents: 64,
      hours: { 8: 1 },
    });
  });

  test('count an order that nobody collected', () => {
    expect(getDailyContribution(notCollectedOrder)).toMatchObject({
      revenueCents: 640,
      notCollectedCount: 1,
    });
  });

  test('list a discount that the platform funds separately', () => {
    const order = buildOrder({
      status: 'collected',
      promotion: { ...promotion, fundedBy: 'platform' },
    });
    expect(getDailyContribution(order)).toMatchObject({
      cafeDiscountCents: 0,
      platformDiscountCents: 64,
    });
  });

  test('merge two lines of one item', () => {
    const order = buildOrder({
      status: 'collected',
      lines: [...buildOrderLines(), ...buildOrderLines()],
    });
    expect(getDailyContribution(order)?.items.croissant).toMatchObject({
      quantity: 2,
      salesCents: 420,
    });
  });
});

describe("a customer's monthly totals", () => {
  test('subtract the discount and a partial refund', () => {
    const order = buildOrder({ status: 'collected', promotion, refundedCents: 76 });
    expect(getMonthlyContribution(order)).toMatchObject({
      month: '2027-01',
      spentCents: 500,
      savedCents: 64,
    });
  });

  test('exclude an order that nobody collected', () => {
    expect(getMonthlyContribution(notCollectedOrder)).toBeNull();
  });
});
