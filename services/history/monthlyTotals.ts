import { collectionPaths } from '@/lib/collectionPaths';
import { getPeriodStart } from '@/lib/history/spending';
import type { MonthlyTotals } from '@/types/spending';

import { fetchDocument, fetchDocuments } from '../firebase/documents';
import { type LiveQuery, watchDocuments } from '../firebase/liveQuery';
import type { QuerySpec } from '../firebase/querySpec';

function createTotalsQuery(userId: string): QuerySpec {
  return { path: collectionPaths.monthlyTotals(userId), orderBy: { month: 'asc' } };
}

/** Watches the 12 months up to `lastMonth`. */
export function watchPeriodTotals(userId: string, lastMonth: string): LiveQuery<MonthlyTotals[]> {
  return watchDocuments({
    ...createTotalsQuery(userId),
    where: [
      ['month', '>=', getPeriodStart(lastMonth)],
      ['month', '<=', lastMonth],
    ],
  });
}

export function fetchMonthTotals(userId: string, month: string): Promise<MonthlyTotals | null> {
  return fetchDocument<MonthlyTotals>(collectionPaths.monthlyTotals(userId), month);
}

/** Reads one document per month in which the customer collected an order. */
export function fetchAllTotals(userId: string): Promise<MonthlyTotals[]> {
  return fetchDocuments(createTotalsQuery(userId));
}

export async function fetchEarliestMonth(userId: string): Promise<string | null> {
  const [totals] = await fetchDocuments<MonthlyTotals>({ ...createTotalsQuery(userId), limit: 1 });
  return totals?.month ?? null;
}
