import { markRefunded } from '@/lib/orderStates';
import type { Order } from '@/types/order';

import { getOrders } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Job } from '../core/job';
import { tryReconcileOrder } from '../payments/reconcileOrder';
import { settleRefund } from '../payments/settleRefund';
import { resumeCafeClosures } from './cafeAvailability';
import { getCollectionDeadline } from './deadlines';
import { processOrders } from './processOrders';
import { updateOrder } from './updateOrder';

/** The longest-waiting orders come first, and the rest follow on the next run. */
const MAX_ORDERS_PER_RUN = 1000;

function isPastCollection(order: Order, now: number): boolean {
  return (
    order.isActive && order.status !== 'pending_payment' && now >= getCollectionDeadline(order)
  );
}

function closeUncollectedOrder(order: Order, now: number): Order {
  if (!isPastCollection(order, now)) return order;
  return order.status === 'ready'
    ? { ...order, isActive: false, notCollectedAt: now }
    : markRefunded(order, { reason: 'never_ready', message: '' }, now);
}

/** Writing an unchanged copy makes `updateOrder` derive the next check. */
function rescheduleIfDue(order: Order, now: number): Order {
  return order.nextCheckAt !== null && order.nextCheckAt <= now ? { ...order } : order;
}

async function processDueOrder(context: ServerContext, order: Order): Promise<void> {
  if (isPastCollection(order, context.now())) {
    const closedOrder = await updateOrder(context, order.id, (current) =>
      closeUncollectedOrder(current, context.now()),
    );
    await settleRefund(context, closedOrder);
    return;
  }
  await tryReconcileOrder(context, order);
  await updateOrder(context, order.id, (current) => rescheduleIfDue(current, context.now()));
}

/** Covers unpaid orders, unknown and pending captures, owed refunds and the end of the day. */
async function processDueOrders(context: ServerContext): Promise<void> {
  const { docs } = await getOrders(context.db)
    .where('nextCheckAt', '<=', context.now())
    .orderBy('nextCheckAt')
    .limit(MAX_ORDERS_PER_RUN)
    .get();
  await processOrders(docs, (document) => processDueOrder(context, document.data()));
}

export const orderJobs: Job[] = [processDueOrders, resumeCafeClosures];
