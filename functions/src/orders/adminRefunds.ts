import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import { markRefunded } from '@/lib/orderStates';

import { writeAuditEntry } from '../core/audit';
import { type Actor, requireOtherRecipient } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { settleRefund } from '../payments/settleRefund';
import { updateOrder } from './updateOrder';

export async function refundOrder(
  context: ServerContext,
  admin: Actor,
  { orderId, message }: CallableRequest<'refundOrder'>,
): Promise<CallableResponse<'refundOrder'>> {
  const order = await updateOrder(context, orderId, (current, transaction) => {
    if (current.status === 'refunded') return current;
    requireOtherRecipient(admin, current.customerId);
    writeAuditEntry(context, transaction, admin, {
      recordPath: `${collectionPaths.orders}/${orderId}`,
      action: 'order_refunded',
      detail: message,
    });
    return markRefunded(current, { reason: 'admin', message }, context.now());
  });
  return { order: await settleRefund(context, order) };
}

/** Attempts an owed refund now, instead of after its backoff. */
export async function retryRefund(
  context: ServerContext,
  admin: Actor,
  { orderId }: CallableRequest<'retryRefund'>,
): Promise<CallableResponse<'retryRefund'>> {
  const order = await updateOrder(context, orderId, (current, transaction) => {
    if (current.refund?.state !== 'owed') return current;
    writeAuditEntry(context, transaction, admin, {
      recordPath: `${collectionPaths.orders}/${orderId}`,
      action: 'refund_retried',
      detail: '',
    });
    return { ...current, refund: { ...current.refund, nextAttemptAt: context.now() } };
  });
  return { order: await settleRefund(context, order) };
}
