import type { Order } from '@/types/order';

import { getOrders } from '../core/collections';
import type { ServerContext } from '../core/context';
import { endOrders, type EndReasons, markEnded } from './endOrders';
import { queryActiveOrders } from './lookups';
import { processOrders } from './processOrders';
import { updateOrder } from './updateOrder';

const PAGE_SIZE = 200;
const END_REASONS: EndReasons = { cancelReason: 'customer_cancelled', refundReason: 'admin' };

export async function endCustomerOrders(context: ServerContext, customerId: string): Promise<void> {
  await endOrders(context, queryActiveOrders(context.db, 'customerId', customerId), END_REASONS);
}

function removePersonalData(order: Order): Order {
  return {
    ...order,
    customerId: null,
    customerName: '',
    note: '',
    refund: order.refund && { ...order.refund, message: '' },
  };
}

/**
 * Removes the customer from every order and ticket. Totals and owed refunds are unaffected. An
 * order that was paid since `endCustomerOrders` is refunded in the same write.
 */
export async function anonymizeCustomerOrders(
  context: ServerContext,
  customerId: string,
): Promise<void> {
  const query = getOrders(context.db)
    .where('customerId', '==', customerId)
    .select()
    .limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await processOrders(page.docs, ({ id }) =>
      updateOrder(context, id, (order) =>
        removePersonalData(markEnded(order, END_REASONS, context.now())),
      ),
    );
  }
}
