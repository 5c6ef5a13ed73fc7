import { toCents } from '@/functions/src/paypal/amounts';
import { HOUR_MS } from '@/lib/berlinTime';

import { type ApiHandler, createErrorReply } from './apiHandler';
import { findAmountIssue, orderRequestSchema } from './orderRequest';
import { toCaptureResource, toOrderResource } from './resources';
import {
  type CaptureOutcome,
  type CaptureRecord,
  generateId,
  type OrderRecord,
  type StandInState,
} from './state';
import { sendWebhook } from './webhooks';

const UNCAPTURED_ORDER_LIFETIME_MS = 3 * HOUR_MS;
const REQUEST_ID_LIFETIME_MS = 6 * HOUR_MS;

export function findUnexpiredOrder(state: StandInState, id: string): OrderRecord | undefined {
  const order = state.orders.findLast((candidate) => candidate.id === id);
  if (!order || order.capture) return order;
  return state.now() - order.createdAt < UNCAPTURED_ORDER_LIFETIME_MS ? order : undefined;
}

function remembersRequestIds(state: StandInState, order: OrderRecord): boolean {
  return state.now() - order.createdAt < REQUEST_ID_LIFETIME_MS;
}

function isInvoicePaid(state: StandInState, invoiceId: string): boolean {
  return state.orders.some(
    ({ unit, capture }) => unit.invoice_id === invoiceId && capture?.status === 'COMPLETED',
  );
}

export function approveOrder(
  state: StandInState,
  order: OrderRecord,
  outcome: CaptureOutcome,
): void {
  if (order.capture) return;
  order.captureOutcome = outcome;
  sendWebhook(state, 'CHECKOUT.ORDER.APPROVED', toOrderResource(order), order.unit.custom_id);
}

export function saveCapture(state: StandInState, order: OrderRecord, capture: CaptureRecord): void {
  order.capture = capture;
  const resource = toCaptureResource(order, capture);
  sendWebhook(state, `PAYMENT.CAPTURE.${capture.status}`, resource, order.unit.custom_id);
}

export const createOrder: ApiHandler = (state, request) => {
  const { requestId, publicUrl, prefersRepresentation } = request;
  const body = orderRequestSchema.safeParse(request.body).data;
  if (!body) return createErrorReply(400, 'INVALID_PARAMETER_VALUE');
  const [unit] = body.purchase_units;
  const amountIssue = findAmountIssue(unit);
  if (amountIssue) return createErrorReply(422, amountIssue);

  const existingOrder = state.orders.findLast((order) => order.requestId === requestId);
  if (requestId && existingOrder && remembersRequestIds(state, existingOrder)) {
    return { status: 200, body: toOrderResource(existingOrder, prefersRepresentation) };
  }
  const order: OrderRecord = {
    id: generateId(),
    requestId,
    unit,
    experience: body.payment_source.paypal.experience_context,
    publicUrl,
    createdAt: state.now(),
    captureOutcome: null,
    capture: null,
  };
  state.orders.push(order);
  return { status: 200, body: toOrderResource(order, prefersRepresentation) };
};

export const getOrder: ApiHandler = (state, { resourceId }) => {
  const order = findUnexpiredOrder(state, resourceId);
  if (!order) return createErrorReply(404, 'INVALID_RESOURCE_ID');
  return { status: 200, body: toOrderResource(order) };
};

export const captureOrder: ApiHandler = (state, request) => {
  const { resourceId, requestId, prefersRepresentation, fault } = request;
  const order = findUnexpiredOrder(state, resourceId);
  if (!order) return createErrorReply(404, 'INVALID_RESOURCE_ID');
  if (order.capture) {
    const isReplay =
      requestId !== '' &&
      requestId === order.capture.requestId &&
      remembersRequestIds(state, order);
    if (!isReplay) return createErrorReply(422, 'ORDER_ALREADY_CAPTURED');
    return { status: 200, body: toOrderResource(order, prefersRepresentation) };
  }
  if (fault === 'payer_action_required') {
    order.captureOutcome = null;
    return createErrorReply(422, 'PAYER_ACTION_REQUIRED');
  }
  const outcome = order.captureOutcome;
  if (outcome === null) return createErrorReply(422, 'ORDER_NOT_APPROVED');
  if (outcome === 'INSTRUMENT_DECLINED') return createErrorReply(422, outcome);
  if (isInvoicePaid(state, order.unit.invoice_id)) {
    return createErrorReply(422, 'DUPLICATE_INVOICE_ID');
  }
  saveCapture(state, order, {
    id: generateId(),
    requestId,
    status: outcome,
    amountCents: toCents(order.unit.amount.value) + (fault === 'wrong_amount' ? 1 : 0),
    refunds: [],
  });
  return { status: 201, body: toOrderResource(order, prefersRepresentation) };
};
