import type { PromotionErrorReason } from '@/lib/api/reasons/promotions';

export const promotionTexts = {};

export const promotionErrors: Record<PromotionErrorReason, string> = {};
