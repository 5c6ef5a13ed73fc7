import { getDistanceMeters } from '@/lib/geo';
import { findNearest } from '@/lib/places/positions';
import type { Coordinates } from '@/types/geo';
import type { Place } from '@/types/place';

import { getPlaceTable } from './placeTable';

const MAX_POSTCODE_DISTANCE_METERS = 15_000;

/** Returns the city at `position`, or null for a position far outside Germany. */
export function findNearestCity(position: Coordinates): Place | null {
  // In a large city's outskirts, the nearest city centre would be that of a neighbouring village.
  const postcode = findNearest(getPlaceTable().postcodes.values(), position);
  if (!postcode || getDistanceMeters(postcode, position) > MAX_POSTCODE_DISTANCE_METERS)
    return null;
  const cities = postcode.cities.map(({ place }) => place);
  return findNearest(cities, position) ?? null;
}
