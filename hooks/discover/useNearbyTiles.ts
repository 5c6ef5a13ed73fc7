import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { RequestError } from '@/lib/api/requestError';
import { mergeSavedTiles } from '@/lib/discover/savedTiles';
import { getNearbyTileIds } from '@/lib/discover/tileGrid';
import { createTileWatcher, type TileWatcher } from '@/lib/discover/tileWatcher';
import { subscribeToTiles } from '@/services/tiles';
import { useTileStore } from '@/store/tileStore';
import type { Coordinates } from '@/types/geo';
import type { Tile } from '@/types/tile';

export interface NearbyTiles {
  /** The tiles in range that are saved or have arrived. */
  tiles: Tile[];
  /** True if no tile in range is missing. */
  isComplete: boolean;
  error: RequestError | null;
  refetch: () => void;
}

function createSavingWatcher(onError: (error: RequestError) => void): TileWatcher {
  const saveTiles = (receivedTiles: Tile[]): void => {
    useTileStore.setState(({ tiles }) => ({
      tiles: mergeSavedTiles(tiles, receivedTiles, watcher.getWatchedIds()),
    }));
  };
  const watcher = createTileWatcher((tileIds) => subscribeToTiles(tileIds, saveTiles, onError));
  return watcher;
}

/** Keeps the tiles around `center` live and saved. Null watches none. */
export function useNearbyTiles(center: Coordinates | null): NearbyTiles {
  const tileIds = useMemo(() => (center ? getNearbyTileIds(center) : []), [center]);
  const tiles = useTileStore(
    useShallow((state) => state.tiles.filter(({ id }) => tileIds.includes(id))),
  );
  const [error, setError] = useState<RequestError | null>(null);
  const [watcher] = useState(() => createSavingWatcher(setError));

  useEffect(() => watcher.watchTiles(tileIds), [watcher, tileIds]);
  useEffect(() => () => watcher.watchTiles([]), [watcher]);

  const refetch = (): void => {
    setError(null);
    watcher.watchTiles([]);
    watcher.watchTiles(tileIds);
  };
  return { tiles, isComplete: tiles.length === tileIds.length, error, refetch };
}
