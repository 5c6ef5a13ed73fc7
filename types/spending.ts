import { z } from 'zod/v3';

const cafeSpendingSchema = z.object({
  name: z.string(),
  orderCount: z.number(),
  spentCents: z.number(),
});
export type CafeSpending = z.infer<typeof cafeSpendingSchema>;

/** A customer's collected orders in one Berlin month. The document id is `month` (YYYY-MM). */
export const monthlyTotalsSchema = z.object({
  month: z.string(),
  orderCount: z.number(),
  spentCents: z.number(),
  savedCents: z.number(),
  /** By café id. */
  cafes: z.record(cafeSpendingSchema),
});
export type MonthlyTotals = z.infer<typeof monthlyTotalsSchema>;
