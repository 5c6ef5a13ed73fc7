import type { OrderFilter } from '@/lib/admin/orderSearch';
import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';

import { callFunction } from '../firebase/callFunction';
import { fetchPage, type Page, type PageCursor } from '../firebase/documents';
import { type LiveQuery, watchDocuments } from '../firebase/liveQuery';

const PAGE_SIZE = 20;
const MAX_OWED_REFUNDS = 100;

/** The refunds that PayPal has not confirmed, those with the most failures first. */
export function watchOwedRefunds(): LiveQuery<Order[]> {
  return watchDocuments({
    path: collectionPaths.orders,
    where: [['refund.state', '==', 'owed']],
    orderBy: { 'refund.failureCount': 'desc' },
    limit: MAX_OWED_REFUNDS,
  });
}

/** Newest first. */
export function fetchMatchingOrders(
  { field, values }: OrderFilter,
  cursor: PageCursor | null,
): Promise<Page<Order>> {
  // A unique field needs no sorting, which saves a composite index.
  const isUnique = field === 'id' || field === 'paymentRef';
  return fetchPage(
    {
      path: collectionPaths.orders,
      where: [[field, 'in', values]],
      orderBy: isUnique ? {} : { createdAt: 'desc' },
      limit: PAGE_SIZE,
    },
    cursor,
  );
}

export function refundOrder(
  input: CallableInput<'refundOrder'>,
): Promise<CallableResponse<'refundOrder'>> {
  return callFunction('refundOrder', input);
}

export function retryRefund(orderId: string): Promise<CallableResponse<'retryRefund'>> {
  return callFunction('retryRefund', { orderId });
}
