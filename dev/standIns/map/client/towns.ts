import { type Point, projectPosition } from '@/lib/discover/camera';
import type { Coordinates } from '@/types/geo';

/** A district's population is null. */
export type TownRow = [name: string, lat: number, lng: number, population: number | null];

/** `x` and `y` are in points at `DRAWING_ZOOM`. */
export interface Town extends Coordinates, Point {
  name: string;
  population: number;
  isDistrict: boolean;
}

/** The router defines it when it bundles this script. */
declare const TOWN_ROWS_JSON: string;

/** All geometry is defined at this zoom, where a point is about 6 metres, and then scaled. */
export const DRAWING_ZOOM = 14;

const rows: TownRow[] = JSON.parse(TOWN_ROWS_JSON);

/** Largest first, then the districts. */
export const TOWNS: Town[] = rows.map(([name, lat, lng, population]) => ({
  name,
  lat,
  lng,
  population: population ?? 0,
  isDistrict: population === null,
  ...projectPosition({ lat, lng }, DRAWING_ZOOM),
}));
