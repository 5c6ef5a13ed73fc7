import type { PromotionErrorReason } from '@/lib/api/reasons/promotions';

import type { promotionTexts as englishTexts } from '../en/promotions';

export const promotionTexts: typeof englishTexts = {};

export const promotionErrors: Record<PromotionErrorReason, string> = {};
