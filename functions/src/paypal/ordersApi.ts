import { z } from 'zod/v3';

import { sumBy } from '@/lib/arrays';
import type { Language } from '@/types/user';

import { toCents, toMoney } from './amounts';
import {
  type PayPalCapture,
  PayPalError,
  type PayPalGateway,
  type PayPalOrderRequest,
  type PayPalOrderState,
} from './gateway';
import { type ApiResponse, getIssue, linksSchema, parseSuccess } from './responses';
import type { RestClient } from './restClient';

type OrdersApi = Pick<PayPalGateway, 'createOrder' | 'getOrder' | 'captureOrder'>;

const ORDERS_PATH = '/v2/checkout/orders';
const MAX_TEXT_LENGTH = 127;
const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

const CAPTURE_STATUSES: Record<string, PayPalCapture['status']> = {
  COMPLETED: 'completed',
  PARTIALLY_REFUNDED: 'completed',
  REFUNDED: 'completed',
  PENDING: 'pending',
  DECLINED: 'declined',
  FAILED: 'declined',
};

const transactionSchema = z.object({
  id: z.string(),
  status: z.string(),
  amount: z.object({ currency_code: z.string(), value: z.string() }),
  custom_id: z.string().optional(),
});

const purchaseUnitSchema = z.object({
  custom_id: z.string().optional(),
  payments: z
    .object({
      captures: z.array(transactionSchema).default([]),
      refunds: z.array(transactionSchema).default([]),
    })
    .default({}),
});

const orderSchema = z.object({
  id: z.string(),
  status: z.string(),
  purchase_units: z.array(purchaseUnitSchema).default([]),
  links: linksSchema,
});

/** Does not leave half of a surrogate pair at the end. */
function truncateText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

function buildOrderBody(request: PayPalOrderRequest): object {
  const items = request.items.filter(({ unitCents }) => unitCents > 0);
  const itemTotalCents = sumBy(items, ({ unitCents, quantity }) => unitCents * quantity);
  return {
    intent: 'CAPTURE',
    purchase_units: [
      {
        custom_id: request.orderId,
        invoice_id: request.orderId,
        description: truncateText(request.description),
        amount: {
          ...toMoney(itemTotalCents - request.discountCents),
          breakdown: {
            item_total: toMoney(itemTotalCents),
            ...(request.discountCents > 0 && { discount: toMoney(request.discountCents) }),
          },
        },
        items: items.map(({ name, unitCents, quantity }) => ({
          name: truncateText(name),
          unit_amount: toMoney(unitCents),
          quantity: String(quantity),
        })),
      },
    ],
    payment_source: {
      paypal: {
        experience_context: {
          brand_name: 'Vorbohne',
          locale: LOCALES[request.language],
          shipping_preference: 'NO_SHIPPING',
          user_action: 'PAY_NOW',
          payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
          return_url: request.returnUrl,
          cancel_url: request.returnUrl,
        },
      },
    },
  };
}

function findCapture(unit: z.infer<typeof purchaseUnitSchema>): PayPalCapture | null {
  const { captures, refunds } = unit.payments;
  // A declined attempt must not hide a capture that moved money.
  const capture =
    captures.find(({ status }) => CAPTURE_STATUSES[status] !== 'declined') ?? captures[0];
  if (!capture) return null;
  const amountCents = toCents(capture.amount.value);
  const completedRefunds = refunds.filter(({ status }) => status === 'COMPLETED');
  const pendingRefundId = refunds.find(({ status }) => status === 'PENDING')?.id ?? null;
  const isFullyRefunded = capture.status === 'REFUNDED' && pendingRefundId === null;
  return {
    id: capture.id,
    // An unknown status proves neither payment nor failure, so the capture is polled again.
    status: CAPTURE_STATUSES[capture.status] ?? 'pending',
    amountCents,
    currency: capture.amount.currency_code,
    customId: capture.custom_id ?? unit.custom_id ?? null,
    refundedCents: isFullyRefunded
      ? amountCents
      : sumBy(completedRefunds, ({ amount }) => Math.abs(toCents(amount.value))),
    pendingRefundId,
  };
}

function toOrderState(response: ApiResponse): PayPalOrderState {
  if (response.status === 404) return { status: 'not_found' };
  const { status, purchase_units: units } = parseSuccess(response, orderSchema);
  const capture = units[0] && findCapture(units[0]);
  if (capture) return { status: 'has_capture', capture };
  switch (status) {
    case 'CREATED':
    case 'SAVED':
    case 'PAYER_ACTION_REQUIRED':
      return { status: 'awaiting_approval' };
    case 'APPROVED':
      return { status: 'approved' };
    case 'VOIDED':
      return { status: 'declined' };
    default:
      throw new PayPalError(`${response.operation} returned status=${status} without a capture`);
  }
}

export function createOrdersApi(client: RestClient): OrdersApi {
  const getOrder: OrdersApi['getOrder'] = async (paypalOrderId) =>
    toOrderState(await client.get(`${ORDERS_PATH}/${paypalOrderId}`));

  return {
    getOrder,

    async createOrder(request) {
      const requestId = `create-${request.orderId}`;
      const response = await client.post(ORDERS_PATH, buildOrderBody(request), requestId);
      const { id, links } = parseSuccess(response, orderSchema);
      const approvalLink = links.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
      if (!approvalLink) throw new PayPalError(`PayPal order has no approval link: id=${id}`);
      return { paypalOrderId: id, approvalUrl: approvalLink.href };
    },

    async captureOrder(paypalOrderId) {
      const path = `${ORDERS_PATH}/${paypalOrderId}/capture`;
      const response = await client.post(path, {}, `capture-${paypalOrderId}`);
      if (response.status !== 422) return toOrderState(response);
      switch (getIssue(response)) {
        case 'ORDER_NOT_APPROVED':
        case 'PAYER_ACTION_REQUIRED':
          return { status: 'awaiting_approval' };
        case 'ORDER_ALREADY_CAPTURED':
        case 'ORDER_COMPLETION_IN_PROGRESS':
        case 'DUPLICATE_INVOICE_ID':
          return getOrder(paypalOrderId);
        default:
          return { status: 'declined' };
      }
    },
  };
}
