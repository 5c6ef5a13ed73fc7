import type { Coordinates } from '@/types/geo';

import { sumBy } from '../arrays';

/** Returns the candidate closest to `position`, or undefined if there is no candidate. */
export function findNearest<Candidate extends Coordinates>(
  candidates: Iterable<Candidate>,
  position: Coordinates,
): Candidate | undefined {
  // A planar approximation ranks correctly at these distances and scans 20,000 rows quickly.
  const lngScale = Math.cos((position.lat * Math.PI) / 180);
  let nearest: Candidate | undefined;
  let minSquaredDistance = Infinity;
  for (const candidate of candidates) {
    const squaredDistance =
      (candidate.lat - position.lat) ** 2 + ((candidate.lng - position.lng) * lngScale) ** 2;
    if (squaredDistance < minSquaredDistance) {
      nearest = candidate;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

/** `positions` must not be empty. */
export function getCentroid(positions: readonly Coordinates[]): Coordinates {
  return {
    lat: sumBy(positions, ({ lat }) => lat) / positions.length,
    lng: sumBy(positions, ({ lng }) => lng) / positions.length,
  };
}
