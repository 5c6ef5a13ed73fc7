import type { CafeCard, TileDocument } from '@/types/tile';

import { groupBy } from '../arrays';
import { encodeCafeCard } from './cafeCards';
import { getTileId, parseTileId } from './tileGrid';

export function createTiles(cafes: readonly CafeCard[]): TileDocument[] {
  return [...groupBy(cafes, getTileId)].map(([id, members]) => ({
    id,
    ...parseTileId(id),
    cards: Object.fromEntries(members.map((cafe) => [cafe.id, encodeCafeCard(cafe)])),
  }));
}
