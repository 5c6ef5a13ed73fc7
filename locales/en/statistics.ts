import type { StatementErrorReason } from '@/lib/api/reasons/statements';

import { cafeAdminTexts } from './cafeAdmin';

export const statisticsTexts = {
  ...cafeAdminTexts,
  statistics: {
    period: 'Period',
    days: '{{dayCount}} days',
    revenue: 'Revenue',
    orders: 'Orders',
    averageOrder: 'Per order',
    orderCount_one: '{{count}} order',
    orderCount_other: '{{count, number}} orders',
    change: '{{percent}}%',
    comparison: 'against the {{dayCount}} days before',
    noComparison: 'No orders in the {{dayCount}} days before',
    revenueByDay: 'Revenue by day',
    ordersByDay: 'Orders by day',
    previous: { day: 'Previous day', month: 'Previous month' },
    next: { day: 'Next day', month: 'Next month' },
    topItems: 'Top items',
    itemSales: '{{salesCents, euros}} before discounts',
    busiestHours: 'Busiest hours',
    definition: 'Figures count collected and not-collected orders, after discounts.',
    rating: 'Average rating',
    reviewCount_one: '{{count}} review',
    reviewCount_other: '{{count}} reviews',
    paidAnyway: 'You are still paid',
    emptyTitle: 'No orders in these {{dayCount}} days',
    emptyMessage:
      'Figures appear with the first collected order. A promotion helps guests find you.',
    createPromotion: 'Create a promotion',
    noCafeTitle: 'No figures yet',
    setUpCafe: 'Set up your café',
  },
  statement: {
    title: 'Monthly statement',
    listTitle: 'Statements',
    subtitle: 'What Vorbohne pays you, with CSV export',
    statuses: { running: 'Running', open: 'Open', settled: 'Settled' },
    headlines: { running: 'Earned so far', open: 'To be paid out', settled: 'Paid out' },
    breakdown: 'How it adds up',
    grossSales: 'Sales at menu prices',
    cafeDiscounts: 'Café promotions',
    platformDiscounts: 'Vorbohne promotions',
    partialRefunds: 'Partial refunds',
    reimbursement: 'Paid back by Vorbohne',
    earned: 'Earned',
    correction: 'Correction for {{month}}',
    carriedForward: 'Carried to a later statement',
    payout: 'Payout',
    lateChange: 'This month changed by {{cents, euros}} after it was settled',
    lateChangeDetail: 'A later statement makes up the difference.',
    noFees:
      'No commission. Vorbohne covers PayPal’s fees and referral credit. Amounts include VAT.',
    byDay: 'By day',
    date: 'Date',
    export: 'Export as CSV',
    fileName: 'vorbohne-statement-{{cafe}}-{{month}}.csv',
    emptyTitle: 'No orders in this month',
    emptyMessage: 'An order appears here once it has been collected.',
    settle: 'Mark as settled',
    settleTitle: 'Settle {{month}}?',
    settleMessage:
      'Confirm that {{payoutCents, euros}} has been transferred to {{cafeName}}. This sends no money and cannot be undone.',
    showAll: 'Show all months',
  },
};

export const statisticsErrors: Record<StatementErrorReason, string> = {
  month_not_over: 'A month can be settled only once it is over.',
  statement_changed: 'The payout is now {{payoutCents, euros}}. Please check the statement again.',
};
