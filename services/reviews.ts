import { orderBy, query } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { Order } from '@/types/order';
import type { PublicReview, ReviewInput } from '@/types/review';

import { callFunction } from './firebase/callFunction';
import { fetchPage, getCollection, type Page, type PageCursor } from './firebase/documents';

/** Newest first. */
export function fetchReviewPage(
  cafeId: string,
  pageSize: number,
  cursor: PageCursor | null,
): Promise<Page<PublicReview>> {
  const reviews = getCollection<PublicReview>(collectionPaths.publicReviews(cafeId));
  return fetchPage(query(reviews, orderBy('createdAt', 'desc')), pageSize, cursor);
}

/** Resolves to the order with its `reviewStars`. */
export async function submitReview(orderId: string, input: ReviewInput): Promise<Order> {
  const { order } = await callFunction('submitReview', { orderId, ...input });
  return order;
}
