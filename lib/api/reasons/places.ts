export type PlaceErrorReason =
  | 'place_query_too_long'
  | 'city_unknown'
  | 'city_ambiguous'
  | 'postcode_unknown'
  | 'postcode_city_mismatch'
  | 'too_many_favourites';
