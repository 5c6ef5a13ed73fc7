import type { PayPalPayoutStatus, WebhookDelivery } from '@/functions/src/paypal/gateway';

import type { Fault } from './faults';
import { approveOrder, saveCapture } from './orders';
import { setPayoutStatus } from './payouts';
import { getRefundableCents, sendRefundWebhook } from './refunds';
import {
  type CaptureOutcome,
  type CaptureRecord,
  findOrder,
  generateId,
  type OrderRecord,
  type PayoutRecord,
  type RefundRecord,
  type StandInState,
  sumRefunds,
} from './state';

/** One PayPal order in the merchant's books. */
interface PaymentEntry {
  /** The `custom_id`. */
  orderId: string;
  paypalOrderId: string;
  captureStatus: CaptureRecord['status'] | null;
  capturedCents: number;
  refundedCents: number;
  pendingRefundCents: number;
}

/** `orderId` is either our order id or PayPal's. */
export interface PayPalControls {
  /** Acts as the payer. `outcome` defaults to COMPLETED. */
  approveOrder(orderId: string, outcome?: CaptureOutcome): void;
  settlePendingCapture(orderId: string, status: 'COMPLETED' | 'DECLINED'): void;
  settlePendingRefund(orderId: string, status: 'COMPLETED' | 'FAILED'): void;
  /** Acts as the merchant on PayPal's site. `amountCents` defaults to all that is left. */
  refundInDashboard(orderId: string, amountCents?: number): void;
  setPayoutStatus(payoutId: string, status: PayPalPayoutStatus): void;
  injectFault(fault: Fault): void;
  /** Removes the faults of one order, or all faults. */
  clearFaults(orderId?: string): void;
  /** Removes and returns the queued events; the caller delivers, delays or drops them. */
  takeWebhooks(): WebhookDelivery[];
  getPayments(orderId?: string): PaymentEntry[];
  getPayouts(): PayoutRecord[];
  /** Returns the operation of each authenticated API request, oldest first. */
  getOperations(orderId?: string): string[];
}

function requireOrder(state: StandInState, orderId: string): OrderRecord {
  const order = findOrder(state, orderId);
  if (!order) throw new Error(`No PayPal order: orderId=${orderId}`);
  return order;
}

function requireCapture(order: OrderRecord, status: CaptureRecord['status']): CaptureRecord {
  if (order.capture?.status !== status) {
    throw new Error(`No ${status} capture: orderId=${order.unit.custom_id}`);
  }
  return order.capture;
}

function toPaymentEntry({ id, unit, capture }: OrderRecord): PaymentEntry {
  return {
    orderId: unit.custom_id,
    paypalOrderId: id,
    captureStatus: capture?.status ?? null,
    capturedCents: capture?.status === 'COMPLETED' ? capture.amountCents : 0,
    refundedCents: capture ? sumRefunds(capture, 'COMPLETED') : 0,
    pendingRefundCents: capture ? sumRefunds(capture, 'PENDING') : 0,
  };
}

export function createControls(state: StandInState): PayPalControls {
  return {
    approveOrder(orderId, outcome) {
      approveOrder(state, requireOrder(state, orderId), outcome ?? 'COMPLETED');
    },

    settlePendingCapture(orderId, status) {
      const order = requireOrder(state, orderId);
      saveCapture(state, order, { ...requireCapture(order, 'PENDING'), status });
    },

    settlePendingRefund(orderId, status) {
      const order = requireOrder(state, orderId);
      const refund = order.capture?.refunds.find((candidate) => candidate.status === 'PENDING');
      if (!refund) throw new Error(`No PENDING refund: orderId=${orderId}`);
      refund.status = status;
      sendRefundWebhook(state, order, refund);
    },

    refundInDashboard(orderId, amountCents) {
      const order = requireOrder(state, orderId);
      const capture = requireCapture(order, 'COMPLETED');
      const refund: RefundRecord = {
        id: generateId(),
        requestId: null,
        status: 'COMPLETED',
        amountCents: Math.min(amountCents ?? Infinity, getRefundableCents(capture)),
      };
      if (refund.amountCents === 0) return;
      capture.refunds.push(refund);
      sendRefundWebhook(state, order, refund);
    },

    setPayoutStatus(payoutId, status) {
      const payout = state.payouts.find((candidate) => candidate.payoutId === payoutId);
      if (!payout) throw new Error(`No payout: payoutId=${payoutId}`);
      setPayoutStatus(state, payout, status);
    },

    injectFault(fault) {
      state.faults.push({ ...fault });
    },

    clearFaults(orderId) {
      state.faults = orderId ? state.faults.filter((fault) => fault.orderId !== orderId) : [];
    },

    takeWebhooks: () => state.queuedWebhooks.splice(0),

    getPayments: (orderId) =>
      state.orders
        .filter(({ id, unit }) => !orderId || id === orderId || unit.custom_id === orderId)
        .map(toPaymentEntry),

    getPayouts: () => state.payouts.map((payout) => ({ ...payout })),

    getOperations: (orderId) =>
      state.requestLog
        .filter((entry) => !orderId || entry.orderId === orderId)
        .map(({ operation }) => operation),
  };
}
