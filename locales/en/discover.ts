import type { PlaceErrorReason } from '@/lib/api/reasons/places';

export const discoverTexts = {};

export const discoverErrors: Record<PlaceErrorReason, string> = {};
