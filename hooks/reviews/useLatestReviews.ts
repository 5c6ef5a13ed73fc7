import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchReviewPage } from '@/services/reviews';
import type { Cafe } from '@/types/cafe';
import type { PublicReview } from '@/types/review';

const LATEST_REVIEW_COUNT = 3;

/** A café's newest reviews. They reload when its `ratingCount` changes. */
export function useLatestReviews({ id, ratingCount }: Cafe): UseQueryResult<PublicReview[]> {
  return useQuery({
    queryKey: ['latestReviews', id, ratingCount],
    queryFn: async () => (await fetchReviewPage(id, LATEST_REVIEW_COUNT, null)).items,
    enabled: ratingCount > 0,
  });
}
