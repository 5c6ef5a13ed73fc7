import { z } from 'zod/v3';

import type { Cafe } from '@/types/cafe';
import { MAX_OPTION_GROUPS, MAX_OPTIONS_PER_GROUP } from '@/types/menu';
import { type Order, rejectReasonSchema, type Ticket } from '@/types/order';
import type { AppliedPromotion } from '@/types/promotion';

import { MAX_LINE_QUANTITY, MAX_ORDER_LINES, MAX_ORDER_NOTE_LENGTH } from '../orderLimits';
import type { BudgetLimit } from '../promotions';
import { createTextSchema, documentIdSchema, instantSchema, withReason } from './fields';

const lineSelectionSchema = z.object({
  itemId: documentIdSchema,
  optionIds: z.array(z.string().max(128)).max(MAX_OPTION_GROUPS * MAX_OPTIONS_PER_GROUP),
  quantity: z
    .number()
    .int(withReason('quantity_invalid'))
    .min(1, withReason('quantity_invalid'))
    .max(MAX_LINE_QUANTITY, withReason('quantity_invalid')),
});

const noteSchema = createTextSchema({ maxLength: MAX_ORDER_NOTE_LENGTH, tooLong: 'note_too_long' });
const promoCodeSchema = z.string().max(100, withReason('promo_code_unknown')).nullable();
const orderReferenceSchema = z.object({ orderId: documentIdSchema });

export const orderRequests = {
  // Customer
  quoteCheckout: z.object({ cafeId: documentIdSchema, promoCode: promoCodeSchema }),
  placeOrder: z.object({
    /** Idempotency key: repeating it returns the same order. */
    requestId: z.string().uuid(),
    pickupSecret: z.string().uuid(),
    cafeId: documentIdSchema,
    lines: z
      .array(lineSelectionSchema)
      .min(1, withReason('line_count_invalid'))
      .max(MAX_ORDER_LINES, withReason('line_count_invalid')),
    pickupAt: instantSchema,
    note: noteSchema,
    promoCode: promoCodeSchema,
    /** The total that the customer saw. */
    expectedTotalCents: z.number().int().min(0),
    creditCents: z.number().int().min(0),
  }),
  createPayPalOrder: orderReferenceSchema.extend({
    /** Selects one of the two fixed addresses that the return page redirects to. */
    platform: z.enum(['native', 'web']),
  }),
  capturePayPalOrder: orderReferenceSchema,
  acceptPickupSlot: orderReferenceSchema.extend({ pickupAt: instantSchema }),
  cancelOrder: orderReferenceSchema,

  // Operator
  advanceOrder: orderReferenceSchema.extend({ status: z.enum(['preparing', 'ready']) }),
  collectOrder: z.object({
    /** The 4-digit code or the QR code's payload. */
    code: z.string().max(300, withReason('pickup_code_unknown')),
    /** Confirms "Ready and hand over" for an order that is not ready yet. */
    markReady: z.boolean(),
  }),
  rejectOrder: orderReferenceSchema.extend({ reason: rejectReasonSchema, message: noteSchema }),
  setAcceptingOrders: z.object({ acceptingOrders: z.boolean() }),
  setBusy: z.object({
    /** 0 ends the busy period. */
    minutes: z.union([z.literal(0), z.literal(15), z.literal(30), z.literal(60)]),
  }),

  // Admin
  refundOrder: orderReferenceSchema.extend({ message: noteSchema }),
  retryRefund: orderReferenceSchema,
  setCafeSuspended: z.object({ cafeId: documentIdSchema, suspended: z.boolean() }),
};

export interface CheckoutQuote {
  /** Promotions without a code that this customer can use now; the best one applies. */
  automaticPromotions: (AppliedPromotion & BudgetLimit)[];
  /** The promotion of the request's `promoCode`. It replaces the automatic one. */
  codePromotion: AppliedPromotion | null;
  fullSlots: number[];
  serverTime: number;
}

export interface OrderResponses {
  quoteCheckout: CheckoutQuote;
  placeOrder: { order: Order };
  /** `approvalUrl` is null if the order no longer needs an approval. */
  createPayPalOrder: { order: Order; approvalUrl: string | null };
  capturePayPalOrder: { order: Order };
  acceptPickupSlot: { order: Order };
  cancelOrder: { order: Order };
  advanceOrder: { ticket: Ticket };
  /** `not_ready`: the code is right and nothing changed; repeat with `markReady`. */
  collectOrder: { outcome: 'collected' | 'not_ready'; ticket: Ticket };
  rejectOrder: { ticket: Ticket };
  setAcceptingOrders: { cafe: Cafe; refundedCount: number };
  setBusy: { cafe: Cafe };
  refundOrder: { order: Order };
  retryRefund: { order: Order };
  setCafeSuspended: { cafe: Cafe; refundedCount: number };
}
