import { getBerlinInstant } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { DailyTotals, PeriodRating } from '@/types/statistics';

import { runOperation } from './firebase/documents';
import { type LiveQuery, watchDocuments } from './firebase/liveQuery';
import { toQuery } from './firebase/querySpec';

/** The days with orders from `startDate` to `endDate` inclusive, oldest first. */
export function watchDailyTotals(
  cafeId: string,
  startDate: string,
  endDate: string,
): LiveQuery<DailyTotals[]> {
  return watchDocuments({
    path: collectionPaths.dailyTotals(cafeId),
    where: [
      ['date', '>=', startDate],
      ['date', '<=', endDate],
    ],
    orderBy: { date: 'asc' },
  });
}

/** An aggregate query, which costs one read for every 1,000 reviews. */
export async function fetchRatingSince(cafeId: string, startDate: string): Promise<PeriodRating> {
  const snapshot = await runOperation((client) => {
    const { average, count, getAggregateFromServer } = client.sdk;
    const reviews = toQuery(client, {
      path: collectionPaths.publicReviews(cafeId),
      where: [['createdAt', '>=', getBerlinInstant(startDate)]],
    });
    return getAggregateFromServer(reviews, {
      reviewCount: count(),
      averageStars: average('stars'),
    });
  });
  return snapshot.data();
}
