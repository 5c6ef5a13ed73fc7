import { limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import { getPeriodStart } from '@/lib/history/spending';
import type { MonthlyTotals } from '@/types/spending';

import { fetchDocument, fetchDocuments, getCollection, getDocument } from '../firebase/documents';
import { type LiveQuery, watchDocuments } from '../firebase/liveQuery';

function createTotalsQuery(userId: string): Query<MonthlyTotals> {
  return query(
    getCollection<MonthlyTotals>(collectionPaths.monthlyTotals(userId)),
    orderBy('month'),
  );
}

/** Watches the 12 months up to `lastMonth`. */
export function watchPeriodTotals(userId: string, lastMonth: string): LiveQuery<MonthlyTotals[]> {
  return watchDocuments(
    `periodTotals/${userId}/${lastMonth}`,
    query(
      createTotalsQuery(userId),
      where('month', '>=', getPeriodStart(lastMonth)),
      where('month', '<=', lastMonth),
    ),
  );
}

export function fetchMonthTotals(userId: string, month: string): Promise<MonthlyTotals | null> {
  return fetchDocument(getDocument<MonthlyTotals>(collectionPaths.monthlyTotals(userId), month));
}

/** Reads one document per month in which the customer collected an order. */
export function fetchAllTotals(userId: string): Promise<MonthlyTotals[]> {
  return fetchDocuments(createTotalsQuery(userId));
}

export async function fetchEarliestMonth(userId: string): Promise<string | null> {
  const [totals] = await fetchDocuments(query(createTotalsQuery(userId), limit(1)));
  return totals?.month ?? null;
}
