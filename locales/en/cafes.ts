import type { CafeErrorReason } from '@/lib/api/reasons/cafes';

export const cafeTexts = {};

export const cafeErrors: Record<CafeErrorReason, string> = {};
