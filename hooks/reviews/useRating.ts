import { useState } from 'react';

import { submitReview } from '@/services/reviews';
import { saveOrder } from '@/store/activeOrdersStore';
import { deleteReviewDraft, getReviewDraft, saveReviewDraft } from '@/store/reviewDraftsStore';
import type { Order } from '@/types/order';
import type { ReviewInput } from '@/types/review';

import { updateOlderOrder } from '../history/olderOrdersCache';

interface RatingTarget {
  order: Order;
  draft: ReviewInput;
}

interface RatingSheetState extends RatingTarget {
  onSubmit: (input: ReviewInput) => Promise<void>;
  onClose: (draft: ReviewInput) => void;
}

interface Rating {
  /** Opens the sheet, with `stars` preselected if given. */
  openSheet: (order: Order, stars?: number) => void;
  /** The props of `RatingSheet`; null while it is closed. */
  sheet: RatingSheetState | null;
}

export function useRating(): Rating {
  const [target, setTarget] = useState<RatingTarget | null>(null);

  const openSheet = (order: Order, stars?: number): void => {
    const draft = getReviewDraft(order.id);
    setTarget({ order, draft: { ...draft, stars: stars ?? draft.stars } });
  };
  if (!target) return { openSheet, sheet: null };
  const orderId = target.order.id;

  const onSubmit = async (input: ReviewInput): Promise<void> => {
    const ratedOrder = await submitReview(orderId, input);
    saveOrder(ratedOrder);
    updateOlderOrder(ratedOrder);
    deleteReviewDraft(orderId);
    // The sheet of another order may have been opened while the request was pending.
    setTarget((current) => (current?.order.id === orderId ? null : current));
  };

  const onClose = (draft: ReviewInput): void => {
    if (draft.text === '') deleteReviewDraft(orderId);
    else saveReviewDraft(orderId, draft);
    setTarget(null);
  };

  return { openSheet, sheet: { ...target, onSubmit, onClose } };
}
