import { z } from 'zod/v3';

import { addressSchema, coordinatesSchema } from './geo';
import { illustrationSchema, vatRateSchema } from './menu';
import { appliedPromotionSchema } from './promotion';

const orderStatusSchema = z.enum([
  'pending_payment',
  'paid',
  'preparing',
  'ready',
  'collected',
  'cancelled',
  'refunded',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderLineSchema = z.object({
  itemId: z.string(),
  nameSnapshot: z.string(),
  illustration: illustrationSchema,
  /** The item's base price, without option deltas. */
  unitPriceCents: z.number(),
  optionIds: z.array(z.string()),
  /** Snapshots, in the same order as `optionIds`. */
  options: z.array(
    z.object({ label: z.string(), priceDeltaCents: z.number(), isDefault: z.boolean() }),
  ),
  vatRate: vatRateSchema,
  quantity: z.number(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** What the customer chose; the menu supplies the rest of a line. */
export type LineSelection = Pick<OrderLine, 'itemId' | 'optionIds' | 'quantity'>;

const paymentStateSchema = z.enum([
  'awaiting_approval',
  /** Approved too late for `pickupAt`; nothing is charged until a new slot is accepted. */
  'slot_expired',
  /** A capture was requested and its outcome is not known yet. */
  'capture_unknown',
  /** PayPal reports the capture as PENDING. */
  'capture_pending',
  'captured',
  /** PayPal was not needed, or the order ended without a charge. */
  'not_charged',
]);

const cancelReasonSchema = z.enum([
  'payment_declined',
  'payment_expired',
  'customer_cancelled',
  'no_slot_left',
  'cafe_unavailable',
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

export const rejectReasonSchema = z.enum(['sold_out', 'too_busy', 'closing_early', 'other']);

const refundSchema = z.object({
  reason: z.enum([
    ...rejectReasonSchema.options,
    'cafe_stopped',
    'never_ready',
    'late_capture',
    'admin',
    'paypal',
  ]),
  /** Free text from the operator or admin. */
  message: z.string(),
  /** `owed` until PayPal confirms. */
  state: z.enum(['owed', 'completed']),
  failureCount: z.number(),
  /** PayPal's issue code or the transport error of the latest failure. */
  lastError: z.string().nullable(),
  /** Part of the idempotency key. It advances only after PayPal definitely refused a request. */
  requestIndex: z.number(),
  /** Set while PayPal reports the refund as PENDING. */
  pendingRefundId: z.string().nullable(),
  nextAttemptAt: z.number(),
  requestedAt: z.number(),
  completedAt: z.number().nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** Null after the customer's account is deleted. */
  customerId: z.string().nullable(),
  customerName: z.string(),
  cafeId: z.string(),
  cafe: addressSchema.merge(coordinatesSchema).extend({ name: z.string() }),
  status: orderStatusSchema,
  statusTimes: z.record(orderStatusSchema, z.number()),
  /** True from creation until collected, cancelled, refunded or marked as not collected. */
  isActive: z.boolean(),
  notCollectedAt: z.number().nullable(),
  pickupAt: z.number(),
  /** The Berlin date of `pickupAt`. */
  pickupDate: z.string(),
  /** Four digits; null until paid. */
  pickupCode: z.string().nullable(),
  /** The random part of the QR code. */
  pickupSecret: z.string(),
  /** The order's document in `slotHolds`; null if the café has no slot capacity. */
  slotHoldId: z.string().nullable(),
  lines: z.array(orderLineSchema),
  note: z.string(),
  subtotalCents: z.number(),
  discountCents: z.number(),
  totalCents: z.number(),
  /** The part of `totalCents` paid with referral credit; PayPal pays the rest. */
  creditCents: z.number(),
  /** The part of `totalCents` that was returned, through PayPal or as credit. */
  refundedCents: z.number(),
  promotionId: z.string().nullable(),
  promotion: appliedPromotionSchema.nullable(),
  paymentState: paymentStateSchema,
  paypalOrderId: z.string().nullable(),
  approvalUrl: z.string().nullable(),
  /** Set before each capture request; cleared once no request can still take effect. */
  captureRequestedAt: z.number().nullable(),
  /** PayPal's capture id. */
  paymentRef: z.string().nullable(),
  cancelReason: cancelReasonSchema.nullable(),
  /** Set on a refunded order, and on a cancelled one whose capture completed too late. */
  refund: refundSchema.nullable(),
  reviewStars: z.number().nullable(),
  /** When the scheduled job next processes this order; null if nothing is outstanding. */
  nextCheckAt: z.number().nullable(),
  /** Incremented by every write, so that a reader can keep the newer of two copies. */
  revision: z.number(),
  createdAt: z.number(),
});
export type Order = z.infer<typeof orderSchema>;

/** A paid order as its café sees it: no codes, customer id or payment reference. */
export const ticketSchema = orderSchema.pick({
  id: true,
  customerName: true,
  status: true,
  statusTimes: true,
  isActive: true,
  notCollectedAt: true,
  pickupAt: true,
  pickupDate: true,
  lines: true,
  note: true,
  totalCents: true,
  revision: true,
});
export type Ticket = z.infer<typeof ticketSchema>;
