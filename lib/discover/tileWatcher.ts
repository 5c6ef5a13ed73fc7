import { splitIntoRectangles } from './tileGrid';

export interface TileWatcher {
  /** Ensures that `tileIds` are watched, and stops the listeners that serve none of them. */
  watchTiles: (tileIds: readonly string[]) => void;
  getWatchedIds: () => Set<string>;
}

/**
 * Keeps a moving set of tiles live. Listeners start only for the tiles that are new, one for each
 * rectangle, so that panning never reads a tile again that is still in range.
 */
export function createTileWatcher(subscribe: (tileIds: string[]) => () => void): TileWatcher {
  const listeners = new Set<{ tileIds: string[]; unsubscribe: () => void }>();

  const getWatchedIds = (): Set<string> =>
    new Set([...listeners].flatMap(({ tileIds }) => tileIds));

  const watchTiles = (requiredIds: readonly string[]): void => {
    for (const listener of listeners) {
      if (listener.tileIds.some((id) => requiredIds.includes(id))) continue;
      listener.unsubscribe();
      listeners.delete(listener);
    }
    const watchedIds = getWatchedIds();
    const newIds = requiredIds.filter((id) => !watchedIds.has(id));
    for (const tileIds of splitIntoRectangles(newIds)) {
      listeners.add({ tileIds, unsubscribe: subscribe(tileIds) });
    }
  };

  return { watchTiles, getWatchedIds };
}
