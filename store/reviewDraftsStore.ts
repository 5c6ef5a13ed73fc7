import { z } from 'zod/v3';

import type { ReviewInput } from '@/types/review';

import { createPersistedStore } from './persistedStore';

/** Unsent reviews by order id, so that closing the rating sheet loses nothing. */
const reviewDraftsStore = createPersistedStore({
  name: 'reviewDrafts',
  version: 1,
  schema: z.object({ drafts: z.record(z.object({ stars: z.number(), text: z.string() })) }),
  initialState: { drafts: {} },
});

export function getReviewDraft(orderId: string): ReviewInput {
  return reviewDraftsStore.getState().drafts[orderId] ?? { stars: 0, text: '' };
}

export function saveReviewDraft(orderId: string, draft: ReviewInput): void {
  reviewDraftsStore.setState(({ drafts }) => ({ drafts: { ...drafts, [orderId]: draft } }));
}

export function deleteReviewDraft(orderId: string): void {
  const drafts = { ...reviewDraftsStore.getState().drafts };
  delete drafts[orderId];
  reviewDraftsStore.setState({ drafts });
}
