import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { markCancelled } from '@/lib/orderStates';
import type { Order } from '@/types/order';

import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { requireCafe, requireCustomerOrder } from '../orders/lookups';
import { claimSlotHold, requireValidSlot } from '../orders/slotHolds';
import { updateOrder } from '../orders/updateOrder';
import { tryReconcileOrder } from './reconcileOrder';

/** Reconciles an unpaid order. It reports `awaiting_approval` only if PayPal confirmed that. */
export async function refreshPayment(
  context: ServerContext,
  customer: Actor,
  order: Order,
): Promise<Order> {
  if (order.status !== 'pending_payment') return order;
  const reconciledOrder = await tryReconcileOrder(context, order);
  if (reconciledOrder) return reconciledOrder;
  const storedOrder = await requireCustomerOrder(context.db, customer.id, order.id);
  if (storedOrder.paymentState === 'awaiting_approval')
    throw new RequestError('payment_unavailable');
  return storedOrder;
}

export async function capturePayPalOrder(
  context: ServerContext,
  customer: Actor,
  { orderId }: CallableRequest<'capturePayPalOrder'>,
): Promise<CallableResponse<'capturePayPalOrder'>> {
  const order = await requireCustomerOrder(context.db, customer.id, orderId);
  return { order: await refreshPayment(context, customer, order) };
}

/** Moves an order that has not been charged to another slot, then captures it if it is approved. */
export async function acceptPickupSlot(
  context: ServerContext,
  customer: Actor,
  { orderId, pickupAt }: CallableRequest<'acceptPickupSlot'>,
): Promise<CallableResponse<'acceptPickupSlot'>> {
  const { db } = context;
  await requireCustomerOrder(db, customer.id, orderId);
  const order = await updateOrder(context, orderId, async (current, transaction) => {
    const { paymentState } = current;
    if (paymentState !== 'slot_expired' && paymentState !== 'awaiting_approval') return current;
    const accepted: Order = { ...current, pickupAt, paymentState: 'awaiting_approval' };
    if (pickupAt === current.pickupAt) return accepted;

    const cafe = await requireCafe(db, current.cafeId);
    requireValidSlot(cafe, pickupAt, context.now());
    if (getBerlinDate(pickupAt) !== current.pickupDate) throw new RequestError('slot_invalid');
    return { ...accepted, slotHoldId: await claimSlotHold(db, transaction, cafe, accepted) };
  });
  return { order: await refreshPayment(context, customer, order) };
}

/** Returns the order as paid if its capture completed first. */
export async function cancelOrder(
  context: ServerContext,
  customer: Actor,
  { orderId }: CallableRequest<'cancelOrder'>,
): Promise<CallableResponse<'cancelOrder'>> {
  const storedOrder = await requireCustomerOrder(context.db, customer.id, orderId);
  if (storedOrder.paymentState === 'capture_unknown') await tryReconcileOrder(context, storedOrder);
  const order = await updateOrder(context, orderId, (current) => {
    if (current.status !== 'pending_payment') return current;
    if (current.paymentState === 'capture_unknown') throw new RequestError('payment_in_progress');
    return markCancelled(current, 'customer_cancelled', context.now());
  });
  return { order };
}
