import { useMemo, useState } from 'react';

import { createOverview, decodeOverview, type TileCafeCount } from '@/lib/discover/cafeCounts';
import { watchOverview } from '@/services/tiles';
import { useTileStore } from '@/store/tileStore';

import { useIsOnline } from '../useIsOnline';
import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/**
 * Returns the number of cafés in every tile of the country; offline, in the saved tiles.
 * The listener starts when `isNeeded` is first true and then stays, so zooming reads nothing again.
 */
export function useCafeCounts(isNeeded: boolean): LiveResult<TileCafeCount[]> {
  const isOnline = useIsOnline();
  const [isWatching, setIsWatching] = useState(isNeeded);
  if (isNeeded && !isWatching) setIsWatching(true);

  const { data: overview, error, refetch } = useLiveQuery(isWatching ? watchOverview() : null);
  const savedTiles = useTileStore((state) => (isOnline ? null : state.tiles));

  const data = useMemo(() => {
    if (savedTiles) {
      const savedCounts = decodeOverview(createOverview(savedTiles));
      // Only the server can confirm that there are no cafés.
      return savedCounts.length > 0 ? savedCounts : undefined;
    }
    return overview === undefined ? undefined : decodeOverview(overview ?? { counts: {} });
  }, [overview, savedTiles]);
  return { data, error, refetch };
}
