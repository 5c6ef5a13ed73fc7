import type { ReviewErrorReason } from '@/lib/api/reasons/reviews';

export const historyTexts = {};

export const historyErrors: Record<ReviewErrorReason, string> = {};
