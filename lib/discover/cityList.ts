import type { Coordinates } from '@/types/geo';
import type { Camera, Viewport } from '@/types/map';
import type { CafeCount } from '@/types/tile';

import { getDistanceMeters } from '../geo';
import { isInViewport } from './camera';

const MAX_VISIBLE_CITIES = 20;
const MAX_NEAREST_CITIES = 5;

export interface ListedCity extends CafeCount {
  distanceMeters?: number;
}

/** Returns the cities on the map that have the most cafés. */
export function listVisibleCities(
  cities: readonly CafeCount[],
  camera: Camera,
  viewport: Viewport,
): ListedCity[] {
  return cities
    .filter((city) => isInViewport(city, camera, viewport))
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_VISIBLE_CITIES);
}

export function listNearestCities(cities: readonly CafeCount[], origin: Coordinates): ListedCity[] {
  return cities
    .map((city) => ({ ...city, distanceMeters: getDistanceMeters(origin, city) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .slice(0, MAX_NEAREST_CITIES);
}
