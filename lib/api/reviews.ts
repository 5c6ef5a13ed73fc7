import { z } from 'zod/v3';

import type { Order } from '@/types/order';

import { getReviewLength, MAX_REVIEW_LENGTH, MAX_STARS, normalizeReviewText } from '../ratings';
import { documentIdSchema, withReason } from './fields';

export const reviewInputSchema = z.object({
  stars: z
    .number(withReason('review_stars_invalid'))
    .int(withReason('review_stars_invalid'))
    .min(1, withReason('review_stars_invalid'))
    .max(MAX_STARS, withReason('review_stars_invalid')),
  text: z
    .string()
    .refine((text) => getReviewLength(text) <= MAX_REVIEW_LENGTH, withReason('review_too_long'))
    .transform(normalizeReviewText),
});

export const reviewRequests = {
  submitReview: reviewInputSchema.extend({ orderId: documentIdSchema }),
};

export interface ReviewResponses {
  submitReview: { order: Order };
}
