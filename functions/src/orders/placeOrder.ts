import { createHash } from 'node:crypto';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { hasReason } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { getPayPalCents } from '@/lib/pricing';
import type { Order } from '@/types/order';

import type { Actor } from '../core/authorization';
import { getOrders } from '../core/collections';
import type { ServerContext } from '../core/context';
import { reconcileOrder } from '../payments/reconcileOrder';
import { toAppliedPromotion } from './checkoutPromotions';
import { getNextCheckAt } from './deadlines';
import { insertOrder, type OrderDraft } from './insertOrder';
import { type ValidCheckout, validateCheckout } from './validateCheckout';

type OrderRequest = CallableRequest<'placeOrder'>;

const ORDER_ID_LENGTH = 24;

/** A hash, because the id outlives the account and must not reveal `customerId`. */
function getOrderId(customerId: string, requestId: string): string {
  const hash = createHash('sha256').update(`${customerId}/${requestId}`);
  return hash.digest('hex').slice(0, ORDER_ID_LENGTH);
}

function buildDraft(
  customer: Actor,
  request: OrderRequest,
  { cafe, lines, promotion, totals }: ValidCheckout,
  now: number,
): OrderDraft {
  const { name, street, postcode, city, lat, lng } = cafe;
  const draft: OrderDraft = {
    id: getOrderId(customer.id, request.requestId),
    customerId: customer.id,
    customerName: customer.displayName,
    cafeId: request.cafeId,
    cafe: { name, street, postcode, city, lat, lng },
    status: 'pending_payment',
    statusTimes: { pending_payment: now },
    isActive: true,
    notCollectedAt: null,
    pickupAt: request.pickupAt,
    pickupDate: getBerlinDate(request.pickupAt),
    pickupCode: null,
    pickupSecret: request.pickupSecret,
    slotHoldId: null,
    lines,
    note: request.note,
    ...totals,
    creditCents: request.creditCents,
    refundedCents: 0,
    promotionId: promotion?.id ?? null,
    promotion: promotion && toAppliedPromotion(promotion),
    paymentState: 'awaiting_approval',
    paypalOrderId: null,
    approvalUrl: null,
    captureRequestedAt: null,
    paymentRef: null,
    cancelReason: null,
    refund: null,
    reviewStars: null,
    nextCheckAt: null,
    revision: 1,
    createdAt: now,
  };
  return { ...draft, nextCheckAt: getNextCheckAt(draft, now) };
}

async function createOrder(
  context: ServerContext,
  customer: Actor,
  request: OrderRequest,
): Promise<Order> {
  const checkout = await validateCheckout(context, customer.id, request);
  const draft = buildDraft(customer, request, checkout, context.now());
  try {
    return await insertOrder(context.db, draft, checkout.cafe, checkout.promotion);
  } catch (error) {
    // If an automatic promotion ran out meanwhile, validating again refuses with the new total.
    if (hasReason(error, 'promo_code_exhausted')) {
      await validateCheckout(context, customer.id, request);
    }
    throw error;
  }
}

async function createOrFindOrder(
  context: ServerContext,
  customer: Actor,
  request: OrderRequest,
): Promise<Order> {
  try {
    return await createOrder(context, customer, request);
  } catch (error) {
    // Whatever a repeated request fails on, it gets the order that its `requestId` created.
    const orderId = getOrderId(customer.id, request.requestId);
    const order = (await getOrders(context.db).doc(orderId).get()).data();
    if (!order) throw error;
    return order;
  }
}

export async function placeOrder(
  context: ServerContext,
  customer: Actor,
  request: OrderRequest,
): Promise<CallableResponse<'placeOrder'>> {
  const order = await createOrFindOrder(context, customer, request);
  return { order: getPayPalCents(order) === 0 ? await reconcileOrder(context, order) : order };
}
