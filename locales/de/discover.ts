import type { PlaceErrorReason } from '@/lib/api/reasons/places';

import type { discoverTexts as englishTexts } from '../en/discover';

export const discoverTexts: typeof englishTexts = {};

export const discoverErrors: Record<PlaceErrorReason, string> = {
  place_query_too_long: 'Das ist zu lang für einen Ort. Bitte kürze die Eingabe.',
  city_unknown: 'Ort nicht gefunden. Wähle eine Stadt aus den Vorschlägen.',
  city_ambiguous: 'Mehrere Orte heißen so. Wähle einen aus den Vorschlägen.',
  postcode_unknown: 'Ort nicht gefunden. Prüfe die Postleitzahl.',
  postcode_city_mismatch: 'Ort nicht gefunden. Die Postleitzahl {{postcode}} gehört zu {{city}}.',
};
