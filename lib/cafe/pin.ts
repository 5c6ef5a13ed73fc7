import type { Cafe } from '@/types/cafe';
import type { Coordinates } from '@/types/geo';

import type { CafeProfile } from '../api/cafes';
import { getDistanceMeters } from '../geo';
import { toSearchKey } from '../text';

/** Above the radius of the largest rural postcode areas. */
const MAX_PIN_DISTANCE_METERS = 25_000;

/** `unverified`: the operator placed a pin, but the address is not geocoded yet. */
export type PinStatus = 'missing' | 'approximate' | 'unverified' | 'exact' | 'tooFar';

export function getPinStatus(pin: Coordinates | null, geocodedPosition?: Coordinates): PinStatus {
  if (!geocodedPosition) return pin ? 'unverified' : 'missing';
  const distanceMeters = pin ? getDistanceMeters(pin, geocodedPosition) : 0;
  if (distanceMeters === 0) return 'approximate';
  return distanceMeters <= MAX_PIN_DISTANCE_METERS ? 'exact' : 'tooFar';
}

/** Returns the form's pin, or null if it is the saved pin and the postcode or city has changed. */
export function resolvePin(
  cafe: Cafe | null,
  { postcode, city, pin }: Pick<CafeProfile, 'postcode' | 'city' | 'pin'>,
): Coordinates | null {
  if (!cafe || pin?.lat !== cafe.lat || pin.lng !== cafe.lng) return pin;
  const isSamePlace =
    toSearchKey(`${postcode} ${city}`) === toSearchKey(`${cafe.postcode} ${cafe.city}`);
  return isSamePlace ? pin : null;
}
