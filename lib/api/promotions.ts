import { z } from 'zod/v3';

import { MAX_PRICE_CENTS } from '@/types/menu';
import { type Discount, discountSchema, type Promotion } from '@/types/promotion';

import { MAX_PROMO_CODE_LENGTH, normalizePromoCode } from '../promotions';
import { calendarDateSchema } from './cafes';
import { documentIdSchema, withReason } from './fields';

/** Counts the active promotions that have not ended, since each adds an offer to a café's tile. */
export const MAX_ACTIVE_PROMOTIONS = 20;
export const MAX_USES_PER_CUSTOMER = 50;
const MAX_BUDGET_CENTS = 10_000_000;
const PROMO_CODE_PATTERN = new RegExp(`^[A-Z0-9]{3,${MAX_PROMO_CODE_LENGTH}}$`);

const promotionScopeSchema = z.enum(['cafe', 'app']);
export type PromotionScope = z.infer<typeof promotionScopeSchema>;

function isPositiveInteger(value: number | null, max: number): boolean {
  return value !== null && Number.isInteger(value) && value >= 1 && value <= max;
}

export function isValidDiscount({ kind, value }: Discount): boolean {
  return isPositiveInteger(value, kind === 'percent' ? 100 : MAX_PRICE_CENTS);
}

const promotionReferenceSchema = z.object({
  scope: promotionScopeSchema,
  /** The app generates the id of a new promotion, so a repeated request creates no duplicate. */
  promotionId: documentIdSchema,
});

const savePromotionSchema = promotionReferenceSchema
  .merge(discountSchema)
  .extend({
    code: z
      .string()
      .transform(normalizePromoCode)
      .refine((code) => PROMO_CODE_PATTERN.test(code), withReason('promo_code_invalid'))
      .nullable(),
    startsAt: calendarDateSchema,
    endsAt: calendarDateSchema,
    active: z.boolean(),
    /** Both limits are required for the scope `app` and ignored for `cafe`. */
    maxUsesPerCustomer: z.number().nullable().default(null),
    budgetCents: z.number().nullable().default(null),
  })
  .refine((discount) => discount.kind !== 'percent' || isValidDiscount(discount), {
    ...withReason('percentage_invalid'),
    path: ['value'],
  })
  .refine((discount) => discount.kind !== 'fixed' || isValidDiscount(discount), {
    ...withReason('discount_amount_invalid'),
    path: ['value'],
  })
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, {
    ...withReason('end_before_start'),
    path: ['endsAt'],
  })
  .refine(
    ({ scope, maxUsesPerCustomer }) =>
      scope === 'cafe' || isPositiveInteger(maxUsesPerCustomer, MAX_USES_PER_CUSTOMER),
    { ...withReason('use_limit_invalid'), path: ['maxUsesPerCustomer'] },
  )
  .refine(
    ({ scope, budgetCents }) =>
      scope === 'cafe' || isPositiveInteger(budgetCents, MAX_BUDGET_CENTS),
    { ...withReason('budget_invalid'), path: ['budgetCents'] },
  );

export const promotionRequests = {
  savePromotion: savePromotionSchema,
  setPromotionActive: promotionReferenceSchema.extend({ active: z.boolean() }),
  deletePromotion: promotionReferenceSchema,
};

export interface PromotionResponses {
  savePromotion: { promotion: Promotion };
  setPromotionActive: { promotion: Promotion };
  deletePromotion: { promotionId: string };
}
