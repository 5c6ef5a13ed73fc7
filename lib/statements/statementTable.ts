import type { TFunction } from 'i18next';

import type { DailyTotals } from '@/types/statistics';
import type { Language } from '@/types/user';

import type { CsvCell } from '../csv';
import { formatDate } from '../dateFormat';
import { getEarnedCents, getGrossSalesCents, sumDailyTotals } from '../totals/dailyTotals';
import type { Statement } from './statements';

interface StatementLine {
  label: string;
  cents: number;
  isSubtotal?: boolean;
}

/** Returns the lines that lead from the menu prices to what the café earned. */
export function getEarningLines(totals: DailyTotals, t: TFunction): StatementLine[] {
  return [
    { label: t('statement.grossSales'), cents: getGrossSalesCents(totals) },
    // Subtracting from 0 avoids -0, which would be formatted with a minus sign.
    { label: t('statement.cafeDiscounts'), cents: 0 - totals.cafeDiscountCents },
    { label: t('statement.platformDiscounts'), cents: 0 - totals.platformDiscountCents },
    { label: t('statement.partialRefunds'), cents: 0 - totals.refundedCents },
    { label: t('statistics.revenue'), cents: totals.revenueCents, isSubtotal: true },
    { label: t('statement.reimbursement'), cents: totals.platformDiscountCents },
    { label: t('statement.earned'), cents: getEarnedCents(totals), isSubtotal: true },
  ];
}

/** Returns the lines that lead from what the café earned to the statement's payout. */
export function getAdjustmentLines(
  { corrections, lateChangeCents }: Statement,
  t: TFunction,
  language: Language,
): StatementLine[] {
  const lines = corrections.map(({ month, cents }) => ({
    label: t('statement.correction', { month: formatDate(month, 'monthYear', language) }),
    cents,
  }));
  if (lateChangeCents === 0) return lines;
  return [...lines, { label: t('statement.carriedForward'), cents: -lateChangeCents }];
}

/** One row a day, their sum, the adjustments and the payout. */
export function createStatementRows(
  statement: Statement,
  days: readonly DailyTotals[],
  t: TFunction,
  language: Language,
): CsvCell[][] {
  const monthTotals = sumDailyTotals(days);
  const header = [
    t('statement.date'),
    t('statistics.orders'),
    t('orderStatus.not_collected'),
    ...getEarningLines(monthTotals, t).map((line) => line.label),
  ];
  const createTotalsRow = (label: string, totals: DailyTotals): CsvCell[] => [
    label,
    totals.orderCount,
    totals.notCollectedCount,
    ...getEarningLines(totals, t).map(({ cents }) => ({ cents })),
  ];
  const createAmountRow = ({ label, cents }: StatementLine): CsvCell[] => [
    label,
    ...header.slice(2).fill(''),
    { cents },
  ];
  return [
    header,
    ...days.map((totals) => createTotalsRow(totals.date, totals)),
    createTotalsRow(t('orderSummary.total'), monthTotals),
    ...getAdjustmentLines(statement, t, language).map(createAmountRow),
    createAmountRow({ label: t('statement.payout'), cents: statement.payoutCents }),
  ];
}
