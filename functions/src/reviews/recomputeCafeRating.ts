import { isDeepStrictEqual } from 'node:util';

import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

import { calculateRating, STAR_VALUES } from '@/lib/ratings';

import { getCafes } from '../core/collections';
import { getPublicReviews } from './collections';

function countReviewsByStars(db: Firestore, cafeId: string): Promise<number[]> {
  return Promise.all(
    STAR_VALUES.map(async (stars) => {
      const snapshot = await getPublicReviews(db, cafeId).where('stars', '==', stars).count().get();
      return snapshot.data().count;
    }),
  );
}

/**
 * Recounts all reviews of a café. The write is conditional on the café being unchanged since
 * before the count, so a stale count never wins, and checkouts that read the café are not locked.
 */
export async function recomputeCafeRating(db: Firestore, cafeId: string): Promise<void> {
  const snapshot = await getCafes(db).doc(cafeId).get();
  const cafe = snapshot.data();
  if (!cafe) return;
  const starCounts = await countReviewsByStars(db, cafeId);
  if (isDeepStrictEqual(starCounts, cafe.starCounts)) return;
  try {
    await snapshot.ref.update(calculateRating(starCounts), { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    if ((error as { code?: number }).code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    await recomputeCafeRating(db, cafeId);
  }
}
