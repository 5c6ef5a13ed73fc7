import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';

import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { updateOrder } from '../orders/updateOrder';
import { getPublicReviews, getReviews } from './collections';
import { createReviewDocuments } from './createReviewDocuments';
import { recomputeCafeRating } from './recomputeCafeRating';

export async function submitReview(
  context: ServerContext,
  customer: Actor,
  { orderId, stars, text }: CallableRequest<'submitReview'>,
): Promise<CallableResponse<'submitReview'>> {
  const { db } = context;
  let wasRated = false;

  const ratedOrder = await updateOrder(context, orderId, (order, transaction) => {
    if (order.customerId !== customer.id) throw new RequestError('order_not_found');
    wasRated = order.reviewStars !== null;
    if (wasRated) return order;
    if (order.status !== 'collected') throw new RequestError('review_order_not_collected');

    const publicReference = getPublicReviews(db, order.cafeId).doc();
    const fields = { id: publicReference.id, stars, text, createdAt: context.now() };
    const { review, publicReview } = createReviewDocuments(order, fields);
    transaction.create(getReviews(db).doc(orderId), review);
    transaction.create(publicReference, publicReview);
    return { ...order, reviewStars: stars };
  });

  // A repeated request recomputes too: the first one may have failed after storing the review.
  await recomputeCafeRating(db, ratedOrder.cafeId);
  if (wasRated) throw new RequestError('review_exists');
  return { order: ratedOrder };
}
