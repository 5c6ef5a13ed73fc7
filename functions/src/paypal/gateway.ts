import type { Language } from '@/types/user';

/** PayPal gave no usable answer. The request may or may not have taken effect. */
export class PayPalError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PayPalError';
  }
}

export interface PayPalOrderRequest {
  /** Our order id. It is also the idempotency key. */
  orderId: string;
  description: string;
  items: { name: string; unitCents: number; quantity: number }[];
  /** Subtracted from the items' sum; the remainder must be above zero. */
  discountCents: number;
  language: Language;
  /** PayPal opens it after both approval and cancellation. */
  returnUrl: string;
}

export interface PayPalCapture {
  id: string;
  /** A capture stays `completed` after a refund. */
  status: 'completed' | 'pending' | 'declined';
  amountCents: number;
  currency: string;
  customId: string | null;
  /** The sum of the completed refunds and reversals. */
  refundedCents: number;
  pendingRefundId: string | null;
}

export type PayPalOrderState =
  | { status: 'awaiting_approval' | 'approved' | 'declined' | 'not_found' }
  | { status: 'has_capture'; capture: PayPalCapture };

export type PayPalRefundResult =
  | { status: 'completed' }
  /** Nothing is left to refund. An earlier refund may still be pending. */
  | { status: 'already_refunded' }
  | { status: 'pending'; refundId: string }
  | { status: 'failed'; issue: string };

export interface PayPalPayoutRequest {
  /** Our payout id, at most 63 characters. PayPal deduplicates it for 30 days. */
  payoutId: string;
  receiverEmail: string;
  amountCents: number;
  emailSubject: string;
}

export type PayPalPayoutResult =
  /** Also returned for a repeated `payoutId`, with the id of the first batch. */
  | { status: 'accepted'; batchId: string }
  /** This request created no batch. */
  | { status: 'refused'; issue: string };

// prettier-ignore
export const PAYOUT_STATUSES = [
  'SUCCESS', 'PENDING', 'ONHOLD', 'UNCLAIMED', 'FAILED', 'RETURNED', 'BLOCKED', 'REFUNDED', 'REVERSED',
] as const;
export type PayPalPayoutStatus = (typeof PAYOUT_STATUSES)[number];

export interface WebhookDelivery {
  /** Names are in lower case. */
  headers: Record<string, string | string[] | undefined>;
  /** The body exactly as received; the signature covers its bytes. */
  body: string;
}

/** What a verified event is about. It is only a reason to ask PayPal for the current state. */
export type WebhookSubject =
  | { kind: 'order'; paypalOrderId: string }
  | { kind: 'capture'; captureId: string }
  | { kind: 'payout'; payoutId: string }
  | { kind: 'other' };

/** Every method is safe to repeat, and rejects with `PayPalError` if the outcome is unknown. */
export interface PayPalGateway {
  createOrder(request: PayPalOrderRequest): Promise<{ paypalOrderId: string; approvalUrl: string }>;
  getOrder(paypalOrderId: string): Promise<PayPalOrderState>;
  captureOrder(paypalOrderId: string): Promise<PayPalOrderState>;
  /** Refunds what is left of the capture. The same `requestIndex` returns the same refund. */
  refundCapture(captureId: string, requestIndex: number): Promise<PayPalRefundResult>;
  getRefund(refundId: string): Promise<PayPalRefundResult>;
  createPayout(request: PayPalPayoutRequest): Promise<PayPalPayoutResult>;
  getPayoutStatus(batchId: string): Promise<PayPalPayoutStatus>;
  /** Returns null unless PayPal confirms the signature. */
  verifyWebhook(delivery: WebhookDelivery): Promise<WebhookSubject | null>;
}
