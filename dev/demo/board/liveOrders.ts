import { randomUUID } from 'node:crypto';

import seedrandom from 'seedrandom';

import { getPayPalStandInUrl } from '@/dev/functions/paypalSettings';
import { callPayPalControl } from '@/dev/standIns/paypal/remoteControls';
import type { ServerContext } from '@/functions/src/core/context';
import { advanceOrder, rejectOrder } from '@/functions/src/orders/boardActions';
import { collectOrder } from '@/functions/src/orders/collectOrder';
import { placeOrder } from '@/functions/src/orders/placeOrder';
import { quoteCheckout } from '@/functions/src/orders/quoteCheckout';
import { updateOrder } from '@/functions/src/orders/updateOrder';
import { createPayPalOrder } from '@/functions/src/payments/createPayPalOrder';
import { capturePayPalOrder } from '@/functions/src/payments/customerActions';
import { addDays, getBerlinDate, getBerlinInstant, MINUTE_MS, toMinutes } from '@/lib/berlinTime';
import { encodePickupQr } from '@/lib/pickupQr';
import { pickupSlots, SLOT_MS } from '@/lib/pickupSlots';
import { calculateTotals, getSubtotalCents } from '@/lib/pricing';
import { selectBestDiscount } from '@/lib/promotions';
import type { Order } from '@/types/order';
import type { User } from '@/types/user';

import type { DemoCafe } from '../cafes';
import { DEMO_CAFE_ID, DEMO_LOGINS } from '../logins';
import { createActor } from './guests';
import { pickOrderLines } from './pastOrders';

export interface OrderPlan {
  customer: Pick<User, 'id' | 'displayName'>;
  status: 'paid' | 'preparing' | 'ready' | 'collected' | 'refund_failing';
  /** Relative to now. The next slot from then on is used. */
  pickupInMinutes: number;
  /** Otherwise the order is paid with credit. */
  paysWithPayPal?: boolean;
  note?: string;
}

const OPERATOR = { ...createActor(DEMO_LOGINS.operator), cafeId: DEMO_CAFE_ID };

/** The latest time at which the demo café still has a slot on the same day. */
const LAST_ORDER_MINUTES = toMinutes('23:45');

const LAST_SLOT_MINUTES = toMinutes('23:55');
const LEAD_TIME_MS = 10 * MINUTE_MS;

/** Leaves out push and mail, so that the demo starts without a backlog of notices. */
function createContextAt(context: ServerContext, time: number): ServerContext {
  return { ...context, push: undefined, mail: undefined, now: () => time };
}

/** Returns `now`, or the next midnight if today has no slot left. */
function getOrderTime(now: number): number {
  const today = getBerlinDate(now);
  return now <= getBerlinInstant(today, LAST_ORDER_MINUTES)
    ? now
    : getBerlinInstant(addDays(today, 1));
}

async function createPaidOrder(
  context: ServerContext,
  { cafe, menu }: DemoCafe,
  plan: OrderPlan,
): Promise<Order> {
  const placedAt = getOrderTime(context.now());
  const orderContext = createContextAt(context, placedAt);

  const customer = createActor(plan.customer);
  const lines = pickOrderLines(seedrandom(customer.id), menu);
  const quote = await quoteCheckout(orderContext, customer, { cafeId: cafe.id, promoCode: null });
  const promotion = selectBestDiscount(quote.automaticPromotions, getSubtotalCents(lines));
  const { totalCents } = calculateTotals(lines, promotion);
  const { order } = await placeOrder(orderContext, customer, {
    requestId: randomUUID(),
    pickupSecret: randomUUID(),
    cafeId: cafe.id,
    lines,
    pickupAt: Math.min(...pickupSlots(cafe, placedAt)),
    note: plan.note ?? '',
    promoCode: null,
    expectedTotalCents: totalCents,
    creditCents: plan.paysWithPayPal ? 0 : totalCents,
  });
  if (order.status === 'paid') return order;

  await createPayPalOrder(orderContext, customer, { orderId: order.id, platform: 'web' });
  await callPayPalControl(getPayPalStandInUrl(), 'approveOrder', order.id);
  return (await capturePayPalOrder(orderContext, customer, { orderId: order.id })).order;
}

/** Runs after the payment, because the scheduled job would expire a backdated unpaid order. */
function applyPlannedTimes(
  context: ServerContext,
  orderId: string,
  plan: OrderPlan,
): Promise<Order> {
  const targetTime = context.now() + plan.pickupInMinutes * MINUTE_MS;
  const lastSlot = getBerlinInstant(getBerlinDate(context.now()), LAST_SLOT_MINUTES);
  const pickupAt = Math.min(Math.ceil(targetTime / SLOT_MS) * SLOT_MS, lastSlot);
  const createdAt = Math.min(context.now(), pickupAt - LEAD_TIME_MS);
  return updateOrder(context, orderId, (order) => ({
    ...order,
    createdAt,
    pickupAt,
    pickupDate: getBerlinDate(pickupAt),
    statusTimes: { pending_payment: createdAt, paid: createdAt },
  }));
}

async function rejectWithFailingRefund(context: ServerContext, orderId: string): Promise<void> {
  await callPayPalControl(getPayPalStandInUrl(), 'injectFault', {
    operation: 'refundCapture',
    kind: 'insufficient_funds',
    count: 6,
    orderId,
  });
  await rejectOrder(context, OPERATOR, { orderId, reason: 'sold_out', message: '' });
}

/** Takes an order to `plan.status` through the server's own handlers. */
export async function createLiveOrder(
  context: ServerContext,
  demoCafe: DemoCafe,
  plan: OrderPlan,
): Promise<void> {
  const orderId = (await createPaidOrder(context, demoCafe, plan)).id;
  const order = await applyPlannedTimes(context, orderId, plan);
  const createContextAfter = (minutes: number): ServerContext =>
    createContextAt(context, Math.min(context.now(), order.createdAt + minutes * MINUTE_MS));

  if (plan.status === 'paid') return;
  if (plan.status === 'refund_failing')
    return rejectWithFailingRefund(createContextAfter(1), orderId);
  await advanceOrder(createContextAfter(4), OPERATOR, { orderId, status: 'preparing' });
  if (plan.status === 'preparing') return;
  await advanceOrder(createContextAfter(8), OPERATOR, { orderId, status: 'ready' });
  if (plan.status === 'ready') return;
  const code = encodePickupQr(order);
  await collectOrder(createContextAt(context, context.now()), OPERATOR, { code, markReady: false });
}
