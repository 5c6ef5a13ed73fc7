import { useMemo } from 'react';

import { createOverview, decodeOverview, type TileCafeCount } from '@/lib/discover/cafeCounts';
import { watchOverview } from '@/services/tiles';
import { useTileStore } from '@/store/tileStore';

import { useIsOnline } from '../useIsOnline';
import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** Returns the number of cafés in every tile of the country; offline, in the saved tiles. */
export function useCafeCounts(isEnabled: boolean): LiveResult<TileCafeCount[]> {
  const isOnline = useIsOnline();
  const { data: overview, error, refetch } = useLiveQuery(isEnabled ? watchOverview() : null);
  const savedTiles = useTileStore((state) => (isEnabled && !isOnline ? state.tiles : null));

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
