import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';
import type { PublicReview, ReviewInput } from '@/types/review';

import { callFunction } from './firebase/callFunction';
import { fetchPage, type Page, type PageCursor } from './firebase/documents';

/** Newest first. */
export function fetchReviewPage(
  cafeId: string,
  pageSize: number,
  cursor: PageCursor | null,
): Promise<Page<PublicReview>> {
  const path = collectionPaths.publicReviews(cafeId);
  return fetchPage({ path, orderBy: { createdAt: 'desc' }, limit: pageSize }, cursor);
}

/** Resolves to the order with its `reviewStars`. */
export async function submitReview(orderId: string, input: ReviewInput): Promise<Order> {
  const { order } = await callFunction('submitReview', { orderId, ...input });
  return order;
}
