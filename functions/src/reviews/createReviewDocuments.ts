import { getMainLine } from '@/lib/history/mainLine';
import type { Order } from '@/types/order';
import type { PublicReview, Review } from '@/types/review';

export function createReviewDocuments(
  order: Order,
  sharedFields: Pick<Review, 'id' | 'stars' | 'text' | 'createdAt'>,
): { review: Review; publicReview: PublicReview } {
  const { id: orderId, cafeId, customerId } = order;
  const { nameSnapshot, illustration } = getMainLine(order);
  return {
    review: { ...sharedFields, orderId, cafeId, customerId },
    publicReview: { ...sharedFields, itemName: nameSnapshot, illustration },
  };
}
