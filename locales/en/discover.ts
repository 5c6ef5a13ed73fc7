import type { PlaceErrorReason } from '@/lib/api/reasons/places';

export const discoverTexts = {};

export const discoverErrors: Record<PlaceErrorReason, string> = {
  place_query_too_long: 'That is too long for a place. Please shorten it.',
  city_unknown: 'Place not found. Choose a city from the suggestions.',
  city_ambiguous: 'Several places have this name. Choose one from the suggestions.',
  postcode_unknown: 'Place not found. Check the postcode.',
  postcode_city_mismatch: 'Place not found. The postcode {{postcode}} belongs to {{city}}.',
};
