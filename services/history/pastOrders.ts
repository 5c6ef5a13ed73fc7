import {
  and,
  limit,
  or,
  orderBy,
  type Query,
  query,
  type QueryFilterConstraint,
  startAfter,
  where,
} from 'firebase/firestore';

import { addMonths, getBerlinInstant } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import {
  DEFAULT_FILTER,
  HISTORY_PAGE_SIZE,
  type HistoryFilter,
  type StatusFilter,
} from '@/lib/history/historyFilter';
import type { Order } from '@/types/order';

import { fetchDocuments, getCollection } from '../firebase/documents';
import { type LiveQuery, watchDocuments } from '../firebase/liveQuery';

const EXPORT_PAGE_SIZE = 500;

interface StatusQuery {
  condition: QueryFilterConstraint;
  /** Firestore requires each field with an inequality among them. `id` breaks ties. */
  sortFields: (keyof Order)[];
}

/** Matches refunded orders, and cancelled ones whose capture completed too late. */
const HAS_REFUND = where('refund.state', 'in', ['owed', 'completed']);
const IS_COLLECTED = where('status', '==', 'collected');

const STATUS_QUERIES: Record<StatusFilter, StatusQuery> = {
  // An inactive order with the status `ready` was not collected.
  all: {
    condition: or(where('status', 'in', ['collected', 'ready']), HAS_REFUND),
    sortFields: ['pickupAt', 'id'],
  },
  collected: { condition: IS_COLLECTED, sortFields: ['pickupAt', 'id'] },
  cancelled: { condition: where('status', '==', 'cancelled'), sortFields: ['pickupAt', 'id'] },
  // A refund issued inside PayPal can raise `refundedCents` without setting `refund`.
  refunded: {
    condition: or(HAS_REFUND, where('refundedCents', '>', 0)),
    sortFields: ['pickupAt', 'refundedCents', 'id'],
  },
  discounted: {
    condition: and(IS_COLLECTED, where('discountCents', '>', 0)),
    sortFields: ['pickupAt', 'discountCents', 'id'],
  },
};

/** Returns up to `pageSize` finished orders that follow `cursor`, newest first. */
function createPageQuery(
  userId: string,
  { status, cafeId, month }: HistoryFilter,
  pageSize: number,
  cursor?: Order,
): Query<Order> {
  const { condition, sortFields } = STATUS_QUERIES[status];
  const conditions = [where('customerId', '==', userId), where('isActive', '==', false), condition];
  if (cafeId) conditions.push(where('cafeId', '==', cafeId));
  if (month) conditions.push(where('pickupAt', '<', getBerlinInstant(`${addMonths(month, 1)}-01`)));
  const firstPage = query(
    getCollection<Order>(collectionPaths.orders),
    and(...conditions),
    ...sortFields.map((field) => orderBy(field, 'desc')),
    limit(pageSize),
  );
  if (!cursor) return firstPage;
  return query(firstPage, startAfter(...sortFields.map((field) => cursor[field])));
}

export function watchFirstOrderPage(userId: string, filter: HistoryFilter): LiveQuery<Order[]> {
  const key = ['pastOrders', userId, filter.status, filter.cafeId, filter.month].join('/');
  return watchDocuments(key, createPageQuery(userId, filter, HISTORY_PAGE_SIZE));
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
