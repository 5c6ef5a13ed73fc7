import type { PlaceErrorReason } from '@/lib/api/reasons/places';

import type { discoverTexts as englishTexts } from '../en/discover';

export const discoverTexts: typeof englishTexts = {};

export const discoverErrors: Record<PlaceErrorReason, string> = {};
