import { average, count, getAggregateFromServer, orderBy, query, where } from 'firebase/firestore';

import { getBerlinInstant } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { DailyTotals, PeriodRating } from '@/types/statistics';

import { getCollection } from './firebase/documents';
import { rethrowFirestoreError } from './firebase/firestoreError';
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

/** An aggregate query, which costs one read for every 1,000 reviews. */
export async function fetchRatingSince(cafeId: string, startDate: string): Promise<PeriodRating> {
  const reviews = query(
    getCollection(collectionPaths.publicReviews(cafeId)),
    where('createdAt', '>=', getBerlinInstant(startDate)),
  );
  const snapshot = await getAggregateFromServer(reviews, {
    reviewCount: count(),
    averageStars: average('stars'),
  }).catch(rethrowFirestoreError);
  return snapshot.data();
}
