import { z } from 'zod/v3';

import type { Cafe } from './cafe';
import type { Coordinates } from './geo';

/** What Discover needs to show a café in the list and on the map. */
export type CafeCard = Pick<
  Cafe,
  | 'id'
  | 'name'
  | 'city'
  | 'lat'
  | 'lng'
  | 'avgRating'
  | 'ratingCount'
  | 'acceptingOrders'
  | 'state'
  | 'holidayPolicy'
  | 'openingHours'
  | 'hoursExceptions'
  | 'offers'
>;

export interface Cell {
  row: number;
  column: number;
}

/** The listed cafés of one grid cell. */
export const tileSchema = z.object({
  id: z.string(),
  /** The result of `encodeCafeCard` by café id. */
  cards: z.record(z.string()),
});
export type Tile = z.infer<typeof tileSchema>;

/** The document `tiles/{id}`. An empty cell has none. */
export type TileDocument = Tile & Cell;

/** A number of cafés in one city, at their centroid. */
export interface CafeCount extends Coordinates {
  city: string;
  count: number;
}

/** The document `tiles/overview`, which the zoomed-out map reads. */
export interface TileOverview {
  /** The result of `encodeCafeCounts` by tile id. */
  counts: Record<string, string>;
}
