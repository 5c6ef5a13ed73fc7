import { z } from 'zod/v3';

export const discountSchema = z.object({
  kind: z.enum(['percent', 'fixed']),
  /** A percentage for `percent`, cents for `fixed`. */
  value: z.number(),
});
export type Discount = z.infer<typeof discountSchema>;

/** The public part of an active promotion. It never holds the code. */
export const offerSchema = discountSchema.extend({
  /** Berlin dates (YYYY-MM-DD), both inclusive. */
  startsAt: z.string(),
  endsAt: z.string(),
  requiresCode: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;

/** The document `settings/offers`. */
export interface AppOffers {
  offers: Offer[];
}

/** A promotion as checkout receives it and an order snapshots it. */
export const appliedPromotionSchema = discountSchema.extend({
  id: z.string(),
  code: z.string().nullable(),
  fundedBy: z.enum(['cafe', 'platform']),
});
export type AppliedPromotion = z.infer<typeof appliedPromotionSchema>;

export interface Promotion extends Discount {
  id: string;
  /** Null for an app-wide promotion. */
  cafeId: string | null;
  /** Normalized by `normalizePromoCode`; null if the promotion applies automatically. */
  code: string | null;
  /** Berlin dates (YYYY-MM-DD), both inclusive. */
  startsAt: string;
  endsAt: string;
  active: boolean;
  /** Both limits are set for app-wide promotions and null otherwise. */
  maxUsesPerCustomer: number | null;
  budgetCents: number | null;
  useCount: number;
  discountedCents: number;
  createdAt: number;
}
