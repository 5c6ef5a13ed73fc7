import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { markRefunded, transitionOrder } from '@/lib/orderStates';
import { type Order, type OrderStatus, ticketSchema } from '@/types/order';

import type { CafeOwner } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { settleRefund } from '../payments/settleRefund';
import { updateOrder } from './updateOrder';

/** An order that is already in `status` is returned unchanged, since two devices share a board. */
function updateBoardOrder(
  context: ServerContext,
  operator: CafeOwner,
  { orderId, status }: { orderId: string; status: OrderStatus },
  change: (order: Order) => Order,
): Promise<Order> {
  return updateOrder(context, orderId, (order) => {
    const isOnBoard = order.cafeId === operator.cafeId && order.statusTimes.paid !== undefined;
    if (!isOnBoard) throw new RequestError('order_not_found');
    if (order.status === status) return order;
    if (!order.isActive) throw new RequestError('order_state_changed', { status: order.status });
    return change(order);
  });
}

export async function advanceOrder(
  context: ServerContext,
  operator: CafeOwner,
  request: CallableRequest<'advanceOrder'>,
): Promise<CallableResponse<'advanceOrder'>> {
  const order = await updateBoardOrder(context, operator, request, (current) =>
    transitionOrder(current, request.status, context.now()),
  );
  return { ticket: ticketSchema.parse(order) };
}

export async function rejectOrder(
  context: ServerContext,
  operator: CafeOwner,
  { orderId, ...cause }: CallableRequest<'rejectOrder'>,
): Promise<CallableResponse<'rejectOrder'>> {
  const order = await updateBoardOrder(
    context,
    operator,
    { orderId, status: 'refunded' },
    (current) => markRefunded(current, cause, context.now()),
  );
  return { ticket: ticketSchema.parse(await settleRefund(context, order)) };
}
