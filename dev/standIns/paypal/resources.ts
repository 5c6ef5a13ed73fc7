import { toMoney } from '@/functions/src/paypal/amounts';

import { type CaptureRecord, type OrderRecord, type RefundRecord, sumRefunds } from './state';

function getCaptureUrl(order: OrderRecord): string {
  return `${order.publicUrl}/v2/payments/captures/${order.capture?.id}`;
}

function getCaptureStatus(capture: CaptureRecord): string {
  const refundedCents = sumRefunds(capture, 'COMPLETED');
  if (refundedCents === 0) return capture.status;
  return refundedCents < capture.amountCents ? 'PARTIALLY_REFUNDED' : 'REFUNDED';
}

/** An order with any capture is COMPLETED, even if the capture is declined or pending. */
function getOrderStatus(order: OrderRecord): string {
  if (order.capture) return 'COMPLETED';
  return order.captureOutcome ? 'APPROVED' : 'PAYER_ACTION_REQUIRED';
}

export function toCaptureResource(order: OrderRecord, capture: CaptureRecord): object {
  return {
    id: capture.id,
    status: getCaptureStatus(capture),
    amount: toMoney(capture.amountCents),
    custom_id: order.unit.custom_id,
    invoice_id: order.unit.invoice_id,
    final_capture: true,
    supplementary_data: { related_ids: { order_id: order.id } },
    links: [{ rel: 'self', method: 'GET', href: getCaptureUrl(order) }],
  };
}

export function toRefundResource(order: OrderRecord, refund: RefundRecord): object {
  return {
    id: refund.id,
    status: refund.status,
    amount: toMoney(refund.amountCents),
    links: [
      { rel: 'self', method: 'GET', href: `${order.publicUrl}/v2/payments/refunds/${refund.id}` },
      { rel: 'up', method: 'GET', href: getCaptureUrl(order) },
    ],
  };
}

/** Without `Prefer: return=representation`, a POST returns only the id, status and links. */
export function toOrderResource(order: OrderRecord, isRepresentation = true): object {
  const { id, publicUrl, capture } = order;
  const links = [{ rel: 'self', method: 'GET', href: `${publicUrl}/v2/checkout/orders/${id}` }];
  if (!order.captureOutcome) {
    links.push({
      rel: 'payer-action',
      method: 'GET',
      href: `${publicUrl}/checkoutnow?token=${id}`,
    });
  }
  const summary = { id, status: getOrderStatus(order), links };
  if (!isRepresentation) return summary;

  const refunds = capture?.refunds.map((refund) => toRefundResource(order, refund)) ?? [];
  const payments = capture
    ? { captures: [toCaptureResource(order, capture)], ...(refunds.length > 0 && { refunds }) }
    : undefined;
  return { ...summary, intent: 'CAPTURE', purchase_units: [{ ...order.unit, payments }] };
}
