import type { Coordinates } from '@/types/geo';

import { getDistanceMeters } from '../geo';

/** Above the radius of the largest rural postcode areas. */
const MAX_PIN_DISTANCE_METERS = 25_000;

export function isPinNearAddress(pin: Coordinates, geocodedPosition: Coordinates): boolean {
  return getDistanceMeters(pin, geocodedPosition) <= MAX_PIN_DISTANCE_METERS;
}
