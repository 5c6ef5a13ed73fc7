import { createCsv } from '@/lib/csv';
import { createStatement, listStatements } from '@/lib/statements/statements';
import { createStatementRows } from '@/lib/statements/statementTable';
import { createEmptyTotals } from '@/lib/totals/dailyTotals';
import { i18n } from '@/locales/i18n';
import type { MonthlyBalance } from '@/types/statistics';

const CURRENT_MONTH = '2027-01';

/** Settled at €20.00; an order of €6.40 was refunded afterwards. */
const OCTOBER: MonthlyBalance = {
  month: '2026-10',
  orderCount: 2,
  earnedCents: 1360,
  settledCents: 2000,
  settlement: { settledAt: 1, earnedCents: 2000, corrections: [] },
};

test('a café without orders has only the running statement', () => {
  expect(listStatements([], CURRENT_MONTH)).toMatchObject([
    { month: CURRENT_MONTH, status: 'running', payoutCents: 0 },
  ]);
});

test('a settled statement keeps its payout after a refund', () => {
  expect(createStatement([OCTOBER], '2026-10', CURRENT_MONTH)).toMatchObject({
    payoutCents: 2000,
    lateChangeCents: -640,
  });
});

test('a month without orders is listed only if it carries a correction', () => {
  expect(listStatements([OCTOBER], CURRENT_MONTH)).toMatchObject([
    { month: '2027-01', status: 'running', payoutCents: 0 },
    { month: '2026-11', status: 'open', payoutCents: -640 },
    { month: '2026-10', status: 'settled', payoutCents: 2000 },
  ]);
});

test('the CSV leads from each day through the corrections to the payout', () => {
  const day = {
    ...createEmptyTotals('2026-11-03'),
    orderCount: 3,
    revenueCents: 1700,
    cafeDiscountCents: 64,
    platformDiscountCents: 100,
    refundedCents: 56,
  };
  const november = { month: '2026-11', orderCount: 3, earnedCents: 1800 };
  const statement = createStatement([OCTOBER, november], '2026-11', CURRENT_MONTH);
  const csv = createCsv(createStatementRows(statement, [day], i18n.getFixedT('en'), 'en'));
  expect(csv.split('\r\n').slice(1)).toEqual([
    '2026-11-03;3;0;19,20;-0,64;-1,00;-0,56;17,00;1,00;18,00',
    'Total;3;0;19,20;-0,64;-1,00;-0,56;17,00;1,00;18,00',
    'Correction for October 2026;;;;;;;;;-6,40',
    'Payout;;;;;;;;;11,60',
  ]);
});
