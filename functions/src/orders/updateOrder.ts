import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import { type Order, ticketSchema } from '@/types/order';

import { getOrders } from '../core/collections';
import type { ServerContext } from '../core/context';
import { writeOrderCredit } from '../credit/orderCredit';
import { writeTotals } from '../totals/writeTotals';
import { retryOnClaimConflict } from './claims';
import { getNextCheckAt } from './deadlines';
import { notifyOrderChange } from './notifyOrderChange';
import { claimPickupCode } from './pickupCodes';
import { releasePromotionUse } from './promotionUses';
import { releaseSlotHold } from './slotHolds';
import { writeUnpaidOrderList } from './unpaidOrders';

/** Returns the next version of the order, or the same object to write nothing. May run repeatedly. */
type OrderChange = (order: Order, transaction: Transaction) => Order | Promise<Order>;

function isVoid({ status }: Order): boolean {
  return status === 'cancelled' || status === 'refunded';
}

/** Only a paid order has a ticket, and only a change that the café can see rewrites it. */
function writeTicket(db: Firestore, transaction: Transaction, before: Order, after: Order): void {
  if (after.statusTimes.paid === undefined) return;
  const ticket = ticketSchema.parse(after);
  const previousTicket = ticketSchema.parse({ ...before, revision: after.revision });
  if (isDeepStrictEqual(ticket, previousTicket)) return;
  transaction.set(db.collection(collectionPaths.tickets(after.cafeId)).doc(after.id), ticket);
}

async function writeOrder(
  { db, now }: ServerContext,
  transaction: Transaction,
  before: Order,
  changed: Order,
): Promise<Order> {
  const becamePaid = before.status === 'pending_payment' && changed.status === 'paid';
  const after: Order = {
    ...changed,
    pickupCode: becamePaid ? claimPickupCode(db, transaction, changed) : changed.pickupCode,
    slotHoldId: changed.isActive ? changed.slotHoldId : null,
    nextCheckAt: getNextCheckAt(changed, now()),
    revision: before.revision + 1,
  };
  transaction.set(getOrders(db).doc(after.id), after);
  writeTicket(db, transaction, before, after);
  // Anonymizing an order must not subtract it from the customer's totals.
  writeTotals(db, transaction, { ...before, customerId: after.customerId }, after);
  if (after.slotHoldId !== before.slotHoldId) releaseSlotHold(db, transaction, before);
  if (before.status === 'pending_payment' && after.status !== 'pending_payment') {
    writeUnpaidOrderList(db, transaction, after);
  }
  if (isVoid(after) && !isVoid(before)) {
    writeOrderCredit(db, transaction, after, 'order_return', now());
    await releasePromotionUse(db, transaction, after);
  }
  return after;
}

/**
 * The only function that changes an order's state. One transaction writes the order and all that
 * follows from the change; the customer is notified after the commit.
 */
export async function updateOrder(
  context: ServerContext,
  orderId: string,
  change: OrderChange,
): Promise<Order> {
  const { before, after } = await retryOnClaimConflict(() =>
    context.db.runTransaction(async (transaction) => {
      const order = (await transaction.get(getOrders(context.db).doc(orderId))).data();
      if (!order) throw new RequestError('order_not_found');
      const changed = await change(order, transaction);
      return {
        before: order,
        after: changed === order ? order : await writeOrder(context, transaction, order, changed),
      };
    }),
  );
  await notifyOrderChange(context, before, after);
  return after;
}
