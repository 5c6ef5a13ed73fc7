import type { Place } from '@/types/place';

import { parsePlaceQuery } from './parsePlaceQuery';
import { getPlaceTable } from './placeTable';

export const MAX_PLACE_RESULTS = 10;

/** Returns the places that a city, district, postcode or address names, best first. */
export function findPlaces(query: string): Place[] {
  return parsePlaceQuery(query).places.slice(0, MAX_PLACE_RESULTS);
}

/** Replaces each place with the city that contains it, without duplicates. */
export function toCities(places: Place[]): Place[] {
  const { cities } = getPlaceTable();
  return [...new Set(places.flatMap(({ cityId }) => cities.get(cityId)?.place ?? []))];
}
