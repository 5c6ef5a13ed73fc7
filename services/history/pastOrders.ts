import { addMonths, getBerlinInstant } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import {
  DEFAULT_FILTER,
  HISTORY_PAGE_SIZE,
  type HistoryFilter,
  type StatusFilter,
} from '@/lib/history/historyFilter';
import type { Order } from '@/types/order';

import { fetchDocuments } from '../firebase/documents';
import { type LiveQuery, watchDocuments } from '../firebase/liveQuery';
import type { Filter, QuerySpec } from '../firebase/querySpec';

const EXPORT_PAGE_SIZE = 500;

interface StatusQuery {
  filters: Filter[];
  /** Firestore requires each field with an inequality among them. `id` breaks ties. */
  sortFields: (keyof Order)[];
}

/** Matches refunded orders, and cancelled ones whose capture completed too late. */
const HAS_REFUND: Filter = ['refund.state', 'in', ['owed', 'completed']];
const IS_COLLECTED: Filter = ['status', '==', 'collected'];

const STATUS_QUERIES: Record<StatusFilter, StatusQuery> = {
  // An inactive order with the status `ready` was not collected.
  all: {
    filters: [{ anyOf: [['status', 'in', ['collected', 'ready']], HAS_REFUND] }],
    sortFields: ['pickupAt', 'id'],
  },
  collected: { filters: [IS_COLLECTED], sortFields: ['pickupAt', 'id'] },
  cancelled: { filters: [['status', '==', 'cancelled']], sortFields: ['pickupAt', 'id'] },
  // A refund issued inside PayPal can raise `refundedCents` without setting `refund`.
  refunded: {
    filters: [{ anyOf: [HAS_REFUND, ['refundedCents', '>', 0]] }],
    sortFields: ['pickupAt', 'refundedCents', 'id'],
  },
  discounted: {
    filters: [IS_COLLECTED, ['discountCents', '>', 0]],
    sortFields: ['pickupAt', 'discountCents', 'id'],
  },
};

/** Returns up to `pageSize` finished orders that follow `cursor`, newest first. */
function createPageQuery(
  userId: string,
  { status, cafeId, month }: HistoryFilter,
  pageSize: number,
  cursor?: Order,
): QuerySpec {
  const { filters, sortFields } = STATUS_QUERIES[status];
  const where: Filter[] = [['customerId', '==', userId], ['isActive', '==', false], ...filters];
  if (cafeId) where.push(['cafeId', '==', cafeId]);
  if (month) where.push(['pickupAt', '<', getBerlinInstant(`${addMonths(month, 1)}-01`)]);
  return {
    path: collectionPaths.orders,
    where,
    orderBy: Object.fromEntries(sortFields.map((field) => [field, 'desc'])),
    startAfter: cursor && sortFields.map((field) => cursor[field]),
    limit: pageSize,
  };
}

export function watchFirstOrderPage(userId: string, filter: HistoryFilter): LiveQuery<Order[]> {
  return watchDocuments(createPageQuery(userId, filter, HISTORY_PAGE_SIZE));
}

export function fetchOrderPage(
  userId: string,
  filter: HistoryFilter,
  cursor: Order | undefined,
): Promise<Order[]> {
  return fetchDocuments(createPageQuery(userId, filter, HISTORY_PAGE_SIZE, cursor));
}

export async function fetchAllPastOrders(userId: string): Promise<Order[]> {
  const orders: Order[] = [];
  let page: Order[];
  do {
    page = await fetchDocuments(
      createPageQuery(userId, DEFAULT_FILTER, EXPORT_PAGE_SIZE, orders.at(-1)),
    );
    orders.push(...page);
  } while (page.length === EXPORT_PAGE_SIZE);
  return orders;
}
