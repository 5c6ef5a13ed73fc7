import type { Promotion } from '@/types/promotion';

export type PromotionStatus = 'running' | 'scheduled' | 'paused' | 'exhausted' | 'ended';

export function getPromotionStatus(promotion: Promotion, today: string): PromotionStatus {
  if (promotion.endsAt < today) return 'ended';
  if (!promotion.active) return 'paused';
  if (promotion.discountedCents >= (promotion.budgetCents ?? Infinity)) return 'exhausted';
  return promotion.startsAt > today ? 'scheduled' : 'running';
}
