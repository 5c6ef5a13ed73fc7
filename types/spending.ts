export type CafeSpending = { name: string; orderCount: number; spentCents: number };

/** A customer's collected orders in one Berlin month. The document id is `month` (YYYY-MM). */
export type MonthlyTotals = {
  month: string;
  orderCount: number;
  spentCents: number;
  savedCents: number;
  /** By café id. */
  cafes: Record<string, CafeSpending>;
};
