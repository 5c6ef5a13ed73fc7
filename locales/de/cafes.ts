import type { CafeErrorReason } from '@/lib/api/reasons/cafes';

import type { cafeTexts as englishTexts } from '../en/cafes';

export const cafeTexts: typeof englishTexts = {};

export const cafeErrors: Record<CafeErrorReason, string> = {};
