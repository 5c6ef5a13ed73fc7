import { orderBy, query, where } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { DailyTotals } from '@/types/statistics';

import { getCollection } from './firebase/documents';
import { type LiveQuery, watchDocuments } from './firebase/liveQuery';

/** The days with orders from `startDate` to `endDate` inclusive, oldest first. */
export function watchDailyTotals(
  cafeId: string,
  startDate: string,
  endDate: string,
): LiveQuery<DailyTotals[]> {
  const path = collectionPaths.dailyTotals(cafeId);
  return watchDocuments(
    `${path}?from=${startDate}&to=${endDate}`,
    query(
      getCollection<DailyTotals>(path),
      where('date', '>=', startDate),
      where('date', '<=', endDate),
      orderBy('date'),
    ),
  );
}
