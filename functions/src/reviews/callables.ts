import { reviewRequests } from '@/lib/api/reviews';

import { requireCustomer } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { submitReview } from './submitReview';

export const reviewCallables: Callables<keyof typeof reviewRequests> = {
  submitReview: defineCallable({
    schema: reviewRequests.submitReview,
    authorize: requireCustomer,
    handle: submitReview,
  }),
};
