import { randomBytes } from 'node:crypto';

import type { PayPalPayoutStatus, WebhookDelivery } from '@/functions/src/paypal/gateway';
import { sumBy } from '@/lib/arrays';

import type { Fault } from './faults';
import type { OrderRequest } from './orderRequest';

export interface PayPalStandInOptions {
  clientId: string;
  clientSecret: string;
  webhookId: string;
  /** The router's URL as a browser reaches it. Defaults to the URL of the API request. */
  publicUrl?: string;
  /** Events are posted here. Without it they wait for `takeWebhooks`. */
  webhookUrl?: string;
  /** Payouts succeed after this delay. Without it they wait for `setPayoutStatus`. */
  payoutDelayMs?: number;
  now?: () => number;
}

/** What capturing an approved order yields: a capture with this status, or a 422 issue. */
export type CaptureOutcome = CaptureRecord['status'] | 'INSTRUMENT_DECLINED';

export interface RefundRecord {
  id: string;
  requestId: string | null;
  status: 'COMPLETED' | 'PENDING' | 'FAILED';
  amountCents: number;
}

export interface CaptureRecord {
  id: string;
  requestId: string;
  status: 'COMPLETED' | 'PENDING' | 'DECLINED';
  amountCents: number;
  refunds: RefundRecord[];
}

export interface OrderRecord {
  id: string;
  requestId: string;
  unit: OrderRequest['purchase_units'][0];
  experience: OrderRequest['payment_source']['paypal']['experience_context'];
  publicUrl: string;
  createdAt: number;
  /** Null until the payer approves. */
  captureOutcome: CaptureOutcome | null;
  capture: CaptureRecord | null;
}

export interface PayoutRecord {
  batchId: string;
  /** The `sender_batch_id`. */
  payoutId: string;
  receiverEmail: string;
  amountCents: number;
  status: PayPalPayoutStatus;
}

export interface StandInState {
  options: PayPalStandInOptions;
  now: () => number;
  tokens: Set<string>;
  orders: OrderRecord[];
  payouts: PayoutRecord[];
  faults: Fault[];
  queuedWebhooks: WebhookDelivery[];
  /** Every event that was signed, by transmission id. */
  signedWebhooks: Map<string, WebhookDelivery>;
  requestLog: { operation: string; orderId: string | null }[];
}

export function createState(options: PayPalStandInOptions): StandInState {
  return {
    options,
    now: options.now ?? Date.now,
    tokens: new Set(),
    orders: [],
    payouts: [],
    faults: [],
    queuedWebhooks: [],
    signedWebhooks: new Map(),
    requestLog: [],
  };
}

/** Returns 17 upper-case characters, like PayPal's ids. */
export function generateId(): string {
  return randomBytes(9).toString('hex').slice(0, 17).toUpperCase();
}

/** `id` is the order's `custom_id`, or PayPal's id of the order, its capture or a refund. */
export function findOrder(state: StandInState, id: string): OrderRecord | undefined {
  return state.orders.findLast(
    (order) =>
      order.id === id ||
      order.unit.custom_id === id ||
      order.capture?.id === id ||
      order.capture?.refunds.some((refund) => refund.id === id),
  );
}

export function sumRefunds(capture: CaptureRecord, status: RefundRecord['status']): number {
  return sumBy(capture.refunds, (refund) => (refund.status === status ? refund.amountCents : 0));
}
