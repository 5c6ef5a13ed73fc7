import type { CafeCount, Tile, TileOverview } from '@/types/tile';

import { groupBy, sumBy } from '../arrays';
import { getDistanceMeters } from '../geo';
import { getCentroid } from '../places/positions';
import { getTileCards } from './cafeCards';

type CountTuple = [city: string, count: number, lat: number, lng: number];

export interface TileCafeCount extends CafeCount {
  tileId: string;
}

/** Equally named cities that are further apart than this are namesakes. */
const MAX_CITY_DIAMETER_METERS = 60_000;

/** Returns a tile's entry in the overview: its number of cafés in each city. */
export function encodeCafeCounts(tile: Tile): string {
  const cardsByCity = groupBy(getTileCards(tile), ({ city }) => city);
  const tuples = [...cardsByCity].map(([city, cards]): CountTuple => {
    const { lat, lng } = getCentroid(cards);
    return [city, cards.length, Number(lat.toFixed(4)), Number(lng.toFixed(4))];
  });
  return JSON.stringify(tuples);
}

export function createOverview(tiles: readonly Tile[]): TileOverview {
  return { counts: Object.fromEntries(tiles.map((tile) => [tile.id, encodeCafeCounts(tile)])) };
}

export function decodeOverview(overview: TileOverview): TileCafeCount[] {
  return Object.entries(overview.counts).flatMap(([tileId, encodedCounts]) => {
    const tuples: CountTuple[] = JSON.parse(encodedCounts);
    return tuples.map(([city, count, lat, lng]) => ({ tileId, city, count, lat, lng }));
  });
}

function mergeNamesakeCounts(sortedCounts: readonly CafeCount[]): CafeCount[] {
  const [largest] = sortedCounts;
  if (!largest) return [];
  const isSameCity = (other: CafeCount): boolean =>
    getDistanceMeters(largest, other) <= MAX_CITY_DIAMETER_METERS;
  const count = sumBy(sortedCounts.filter(isSameCity), (part) => part.count);
  return [
    { city: largest.city, lat: largest.lat, lng: largest.lng, count },
    ...mergeNamesakeCounts(sortedCounts.filter((other) => !isSameCity(other))),
  ];
}

/** Returns one count for each city, positioned where the city has the most cafés. */
export function sumCountsByCity(counts: readonly CafeCount[]): CafeCount[] {
  const sortedCounts = [...counts].sort((left, right) => right.count - left.count);
  return [...groupBy(sortedCounts, ({ city }) => city).values()].flatMap(mergeNamesakeCounts);
}
