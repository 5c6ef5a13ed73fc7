import type { IllustrationName } from './menu';

/** `salesCents` is at menu prices, before the order's discount. */
export type ItemSales = {
  name: string;
  illustration: IllustrationName;
  quantity: number;
  salesCents: number;
};

/** A café's collected and not-collected orders on one Berlin date, which is the document id. */
export type DailyTotals = {
  date: string;
  orderCount: number;
  notCollectedCount: number;
  /** After discounts and partial refunds. */
  revenueCents: number;
  refundedCents: number;
  cafeDiscountCents: number;
  /** The platform owes the café this amount on top of `revenueCents`. */
  platformDiscountCents: number;
  /** By item id. */
  items: Record<string, ItemSales>;
  /** Order counts by Berlin pickup hour, "0" to "23". */
  hours: Record<string, number>;
};

export interface PeriodRating {
  reviewCount: number;
  /** Null without reviews. */
  averageStars: number | null;
}

/** What a café earned in one Berlin month: revenue plus the discounts that the platform funds. */
export type MonthlyEarnings = { month: string; orderCount: number; earnedCents: number };

/** A change to the earnings of `month` after it was settled. A refund makes it negative. */
export interface Correction {
  month: string;
  cents: number;
}

export interface Settlement {
  settledAt: number;
  /** The month's `earnedCents` at `settledAt`. */
  earnedCents: number;
  /** Corrections of earlier months that were paid with this month. */
  corrections: Correction[];
}

/** The document `cafes/{cafeId}/settlements/{month}`. The optional fields are set on settling. */
export interface MonthlyBalance extends MonthlyEarnings {
  settlement?: Settlement;
  /** The part of `earnedCents` that this month's settlement and later corrections have covered. */
  settledCents?: number;
}
