import { documentIdSchema } from '@/lib/api/fields';
import { watchCafe } from '@/services/cafes';
import { fetchReviewPage } from '@/services/reviews';
import type { Cafe } from '@/types/cafe';
import type { PublicReview } from '@/types/review';

import { useLiveQuery } from '../useLiveQuery';
import { type PagedResult, usePagedQuery } from '../usePagedQuery';

const REVIEW_PAGE_SIZE = 20;

interface CafeReviews {
  /** Undefined while loading; null if the café does not exist. */
  cafe: Cafe | null | undefined;
  reviews: PagedResult<PublicReview>;
}

export function useCafeReviews(cafeId: string): CafeReviews {
  const isValidId = documentIdSchema.safeParse(cafeId).success;
  const { data: cafe } = useLiveQuery(isValidId ? watchCafe(cafeId) : null);
  const reviews = usePagedQuery(['cafeReviews', cafeId], async (cursor) =>
    isValidId ? fetchReviewPage(cafeId, REVIEW_PAGE_SIZE, cursor) : { items: [], nextCursor: null },
  );
  return { cafe: isValidId ? cafe : null, reviews };
}
