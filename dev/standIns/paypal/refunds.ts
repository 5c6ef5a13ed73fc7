import { type ApiHandler, createErrorReply } from './apiHandler';
import type { FaultKind } from './faults';
import { toRefundResource } from './resources';
import {
  type CaptureRecord,
  findOrder,
  generateId,
  type OrderRecord,
  type RefundRecord,
  type StandInState,
  sumRefunds,
} from './state';
import { sendWebhook } from './webhooks';

const EVENT_TYPES: Record<RefundRecord['status'], string> = {
  COMPLETED: 'PAYMENT.CAPTURE.REFUNDED',
  PENDING: 'PAYMENT.REFUND.PENDING',
  FAILED: 'PAYMENT.REFUND.FAILED',
};

function getInitialStatus(fault: FaultKind | null): RefundRecord['status'] {
  if (fault === 'refund_pending') return 'PENDING';
  return fault === 'refund_failed' ? 'FAILED' : 'COMPLETED';
}

export function getRefundableCents(capture: CaptureRecord): number {
  return capture.amountCents - sumRefunds(capture, 'COMPLETED') - sumRefunds(capture, 'PENDING');
}

export function sendRefundWebhook(
  state: StandInState,
  order: OrderRecord,
  refund: RefundRecord,
): void {
  const resource = toRefundResource(order, refund);
  sendWebhook(state, EVENT_TYPES[refund.status], resource, order.unit.custom_id);
}

export const refundCapture: ApiHandler = (state, { resourceId, requestId, fault }) => {
  const order = findOrder(state, resourceId);
  if (order?.capture?.id !== resourceId) return createErrorReply(404, 'INVALID_RESOURCE_ID');
  const { capture } = order;

  const existingRefund = capture.refunds.find((refund) => refund.requestId === requestId);
  if (existingRefund) return { status: 200, body: toRefundResource(order, existingRefund) };

  const amountCents = getRefundableCents(capture);
  if (capture.status === 'PENDING') return createErrorReply(422, 'PENDING_CAPTURE');
  if (capture.status === 'DECLINED') return createErrorReply(422, 'REFUND_NOT_ALLOWED');
  if (amountCents === 0) return createErrorReply(422, 'CAPTURE_FULLY_REFUNDED');
  if (fault === 'insufficient_funds') {
    return createErrorReply(422, 'REFUND_FAILED_INSUFFICIENT_FUNDS');
  }
  const status = getInitialStatus(fault);
  const refund = { id: generateId(), requestId: requestId || null, status, amountCents };
  capture.refunds.push(refund);
  sendRefundWebhook(state, order, refund);
  return { status: 201, body: toRefundResource(order, refund) };
};

export const getRefund: ApiHandler = (state, { resourceId }) => {
  const order = findOrder(state, resourceId);
  const refund = order?.capture?.refunds.find(({ id }) => id === resourceId);
  if (!order || !refund) return createErrorReply(404, 'INVALID_RESOURCE_ID');
  return { status: 200, body: toRefundResource(order, refund) };
};
