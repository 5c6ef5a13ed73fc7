import * as logger from 'firebase-functions/logger';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getPayPalCents, getUnitTotalCents } from '@/lib/pricing';
import type { Order } from '@/types/order';

import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { isPaymentExpired } from '../orders/deadlines';
import { requireCustomerOrder } from '../orders/lookups';
import { updateOrder } from '../orders/updateOrder';
import { PayPalError, type PayPalOrderRequest } from '../paypal/gateway';
import { refreshPayment } from './customerActions';
import { getReturnPageUrl } from './returnPage';

async function attachPayPalOrder(
  context: ServerContext,
  order: Order,
  experience: Pick<PayPalOrderRequest, 'language' | 'returnUrl'>,
): Promise<Order> {
  const request: PayPalOrderRequest = {
    ...experience,
    orderId: order.id,
    description: order.cafe.name,
    items: order.lines.map((line) => ({
      name: line.nameSnapshot,
      unitCents: getUnitTotalCents(line),
      quantity: line.quantity,
    })),
    discountCents: order.discountCents + order.creditCents,
  };
  const paypalOrder = await context.paypal.createOrder(request).catch((error: unknown) => {
    if (!(error instanceof PayPalError)) throw error;
    logger.warn(`PayPal order not created: orderId=${order.id} ${error.message}`);
    throw new RequestError('payment_unavailable');
  });
  // The first stored PayPal order wins, and only its approval URL ever reaches the customer.
  return updateOrder(context, order.id, (current) =>
    current.paypalOrderId === null ? { ...current, ...paypalOrder } : current,
  );
}

export async function createPayPalOrder(
  context: ServerContext,
  customer: Actor,
  { orderId, platform }: CallableRequest<'createPayPalOrder'>,
): Promise<CallableResponse<'createPayPalOrder'>> {
  const storedOrder = await requireCustomerOrder(context.db, customer.id, orderId);
  const needsPayPalOrder =
    storedOrder.status === 'pending_payment' &&
    storedOrder.paypalOrderId === null &&
    getPayPalCents(storedOrder) > 0 &&
    !isPaymentExpired(storedOrder, context.now());
  const order = needsPayPalOrder
    ? await attachPayPalOrder(context, storedOrder, {
        language: customer.language,
        returnUrl: getReturnPageUrl(context, platform),
      })
    : await refreshPayment(context, customer, storedOrder);
  return {
    order,
    approvalUrl: order.paymentState === 'awaiting_approval' ? order.approvalUrl : null,
  };
}
