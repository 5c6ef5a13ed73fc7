import type { Coordinates } from '@/types/geo';

import { getDistanceMeters } from '../geo';
import { clamp } from './clamp';

export const NEARBY_RADIUS_METERS = 10_000;
export const OVERVIEW_TILE_ID = 'overview';

// A cell measures about 5.5 by 5.5 km. Changing it requires `npm run rebuild-tiles` and a release.
const TILE_LAT_DEGREES = 0.05;
const TILE_LNG_DEGREES = 0.08;

/** Two cells span at least the nearby radius everywhere in Germany. */
const NEARBY_CELL_OFFSETS = [-2, -1, 0, 1, 2];
const ROUNDING_MARGIN_METERS = 10;

interface Cell {
  row: number;
  column: number;
}

function getCell({ lat, lng }: Coordinates): Cell {
  return { row: Math.floor(lat / TILE_LAT_DEGREES), column: Math.floor(lng / TILE_LNG_DEGREES) };
}

function toTileId({ row, column }: Cell): string {
  return `${row}_${column}`;
}

function getDistanceToCell(position: Coordinates, { row, column }: Cell): number {
  return getDistanceMeters(position, {
    lat: clamp(position.lat, row * TILE_LAT_DEGREES, (row + 1) * TILE_LAT_DEGREES),
    lng: clamp(position.lng, column * TILE_LNG_DEGREES, (column + 1) * TILE_LNG_DEGREES),
  });
}

export function getTileId(position: Coordinates): string {
  return toTileId(getCell(position));
}

/** Returns the ids of the tiles, at most 25, that reach into the nearby radius of `center`. */
export function getNearbyTileIds(center: Coordinates): string[] {
  const { row, column } = getCell(center);
  return NEARBY_CELL_OFFSETS.flatMap((rowOffset) =>
    NEARBY_CELL_OFFSETS.map((offset) => ({ row: row + rowOffset, column: column + offset })),
  )
    .filter(
      (cell) => getDistanceToCell(center, cell) <= NEARBY_RADIUS_METERS + ROUNDING_MARGIN_METERS,
    )
    .map(toTileId);
}
