import { z } from 'zod/v3';

import { toCents } from '@/functions/src/paypal/amounts';
import { sumBy } from '@/lib/arrays';

export const amountValueSchema = z.string().regex(/^\d+\.\d\d$/);

const textSchema = z.string().min(1).max(127);
const moneySchema = z.object({ currency_code: z.literal('EUR'), value: amountValueSchema });

/** PayPal may refuse a custom scheme. */
const webUrlSchema = z
  .string()
  .url()
  .regex(/^https?:/);

const itemSchema = z
  .object({
    name: textSchema,
    unit_amount: moneySchema,
    quantity: z.string().regex(/^[1-9]\d{0,9}$/),
  })
  .strict();

const purchaseUnitSchema = z.object({
  custom_id: textSchema,
  invoice_id: textSchema,
  description: textSchema,
  items: z.array(itemSchema),
  amount: moneySchema.extend({
    breakdown: z.object({ item_total: moneySchema, discount: moneySchema.optional() }).strict(),
  }),
});

/** The subset of Orders v2 that the stand-in supports. */
export const orderRequestSchema = z.object({
  intent: z.literal('CAPTURE'),
  purchase_units: z.tuple([purchaseUnitSchema]),
  payment_source: z.object({
    paypal: z.object({
      experience_context: z.object({
        brand_name: textSchema,
        locale: z.string().regex(/^[a-z]{2}-[A-Z]{2}$/),
        shipping_preference: z.literal('NO_SHIPPING'),
        user_action: z.literal('PAY_NOW'),
        payment_method_preference: z.literal('IMMEDIATE_PAYMENT_REQUIRED'),
        return_url: webUrlSchema,
        cancel_url: webUrlSchema,
      }),
    }),
  }),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

/** Returns PayPal's 422 issue for amounts that do not add up, or null. */
export function findAmountIssue({
  amount,
  items,
}: OrderRequest['purchase_units'][0]): string | null {
  const totalCents = toCents(amount.value);
  const itemTotalCents = toCents(amount.breakdown.item_total.value);
  const discountCents = toCents(amount.breakdown.discount?.value ?? '0');
  const sumCents = sumBy(items, (item) => toCents(item.unit_amount.value) * Number(item.quantity));
  if (totalCents === 0) return 'CANNOT_BE_ZERO_OR_NEGATIVE';
  if (itemTotalCents !== sumCents) return 'ITEM_TOTAL_MISMATCH';
  return totalCents === itemTotalCents - discountCents ? null : 'AMOUNT_MISMATCH';
}
