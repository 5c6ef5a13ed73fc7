import type { CafeCard, Tile } from '@/types/tile';

import { groupBy } from '../arrays';
import { encodeCafeCard } from './cafeCards';
import { getTileId } from './tileGrid';

export function createTiles(cafes: readonly CafeCard[]): Tile[] {
  return [...groupBy(cafes, getTileId)].map(([id, members]) => ({
    id,
    cards: Object.fromEntries(members.map((cafe) => [cafe.id, encodeCafeCard(cafe)])),
  }));
}
