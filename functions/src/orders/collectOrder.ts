import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { documentIdSchema } from '@/lib/api/fields';
import { RequestError } from '@/lib/api/requestError';
import { canTransition, transitionOrder } from '@/lib/orderStates';
import { decodePickupQr } from '@/lib/pickupQr';
import { type Order, ticketSchema } from '@/types/order';

import type { CafeOwner } from '../core/authorization';
import { getOrders } from '../core/collections';
import type { ServerContext } from '../core/context';
import { findOrderByPickupCode } from './pickupCodes';
import { lookUpWithRateLimit } from './rateLimits';
import { updateOrder } from './updateOrder';

/** Only the short code is rate-limited: the secret of a QR code cannot be guessed. */
async function findOrderByCode(
  context: ServerContext,
  operator: CafeOwner,
  code: string,
): Promise<Order | undefined> {
  const qrCode = decodePickupQr(code);
  if (!qrCode) {
    const digits = code.normalize('NFKC').replace(/\s/g, '');
    return lookUpWithRateLimit(context, operator.id, 'pickupCode', () =>
      findOrderByPickupCode(context.db, operator.cafeId, digits, context.now()),
    );
  }
  if (!documentIdSchema.safeParse(qrCode.orderId).success) return undefined;
  const order = (await getOrders(context.db).doc(qrCode.orderId).get()).data();
  const isMatch = order?.cafeId === operator.cafeId && order.pickupSecret === qrCode.pickupSecret;
  return isMatch ? order : undefined;
}

function requireCollectable({ status, statusTimes, isActive, pickupAt }: Order): void {
  if (statusTimes.paid === undefined) throw new RequestError('pickup_code_unknown');
  if (statusTimes.collected !== undefined) {
    throw new RequestError('pickup_code_used', { collectedAt: statusTimes.collected });
  }
  if (status === 'refunded') throw new RequestError('pickup_code_void');
  if (!isActive) throw new RequestError('pickup_code_expired', { pickupAt });
}

/** Passes through the states that the operator skipped, so that each has its time. */
function markCollected(order: Order, now: number): Order {
  let readyOrder = order;
  for (const status of ['preparing', 'ready'] as const) {
    if (canTransition(readyOrder.status, status))
      readyOrder = transitionOrder(readyOrder, status, now);
  }
  return transitionOrder(readyOrder, 'collected', now);
}

export async function collectOrder(
  context: ServerContext,
  operator: CafeOwner,
  { code, markReady }: CallableRequest<'collectOrder'>,
): Promise<CallableResponse<'collectOrder'>> {
  const match = await findOrderByCode(context, operator, code);
  if (!match) throw new RequestError('pickup_code_unknown');
  const order = await updateOrder(context, match.id, (current) => {
    requireCollectable(current);
    return current.status === 'ready' || markReady
      ? markCollected(current, context.now())
      : current;
  });
  return {
    outcome: order.status === 'collected' ? 'collected' : 'not_ready',
    ticket: ticketSchema.parse(order),
  };
}
