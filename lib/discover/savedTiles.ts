import type { Tile } from '@/types/tile';

import { sumBy } from '../arrays';

const MAX_SAVED_TILES = 150;

/** Android cannot read a stored value of more than 2 MB. */
export const MAX_SAVED_CHARACTERS = 900_000;

function countCharacters(tile: Tile): number {
  return sumBy(Object.values(tile.cards), (encodedCard) => encodedCard.length);
}

/**
 * Returns the saved tiles after `receivedTiles` have arrived, newest first. Beyond the limits, the
 * oldest are dropped, except for `watchedIds`, which their listeners would not deliver again.
 */
export function mergeSavedTiles(
  savedTiles: readonly Tile[],
  receivedTiles: readonly Tile[],
  watchedIds: ReadonlySet<string>,
): Tile[] {
  const receivedIds = new Set(receivedTiles.map(({ id }) => id));
  const tiles = [...receivedTiles, ...savedTiles.filter(({ id }) => !receivedIds.has(id))];
  const keptTiles = tiles.filter(({ id }) => watchedIds.has(id));

  let characterCount = sumBy(keptTiles, countCharacters);
  for (const tile of tiles.filter(({ id }) => !watchedIds.has(id))) {
    characterCount += countCharacters(tile);
    if (characterCount > MAX_SAVED_CHARACTERS || keptTiles.length >= MAX_SAVED_TILES) break;
    keptTiles.push(tile);
  }
  return keptTiles;
}
