import type { ReviewErrorReason } from '@/lib/api/reasons/reviews';

import type { historyTexts as englishTexts } from '../en/history';

export const historyTexts: typeof englishTexts = {};

export const historyErrors: Record<ReviewErrorReason, string> = {};
