import { useMemo, useState } from 'react';

import type { TileCafeCount } from '@/lib/discover/cafeCounts';
import type { CafeFilter, CardContext } from '@/lib/discover/cafeFilters';
import { exceedsNearbyRadius, getFocusCamera, isZoomedOut } from '@/lib/discover/focus';
import { useDiscoverStore } from '@/store/discoverStore';
import type { Camera, Focus, Viewport } from '@/types/map';

import type { LiveResult } from '../useLiveQuery';
import { useCafeCounts } from './useCafeCounts';
import { type CafeList, useCafeList } from './useCafeList';
import { useCardContext } from './useCardContext';
import { type DeviceLocation, useDeviceLocation } from './useDeviceLocation';
import { type MapPins, useMapPins } from './useMapPins';

export interface Discover extends MapPins {
  focus: Focus | null;
  camera: Camera;
  location: DeviceLocation;
  context: CardContext;
  list: CafeList;
  counts: LiveResult<TileCafeCount[]>;
  filters: CafeFilter[];
  setFilters: (filters: CafeFilter[]) => void;
}

/** Derives Discover's list and map from its focus. */
export function useDiscover(mapSize: Viewport, viewport: Viewport): Discover {
  const focus = useDiscoverStore((state) => state.focus);
  const [filters, setFilters] = useState<CafeFilter[]>([]);
  const location = useDeviceLocation();
  const context = useCardContext();

  const list = useCafeList(isZoomedOut(focus) ? null : focus, filters, context);
  const camera = useMemo(
    () => getFocusCamera(focus, list.nearbyCafes, viewport),
    [focus, list.nearbyCafes, viewport],
  );

  // The overview is the largest document, so it is read only when needed, and after the list.
  const isAwaitingPosition = !focus && location.status === null;
  const needsCounts = list.nearbyCafes.length === 0 || exceedsNearbyRadius(camera, mapSize);
  const counts = useCafeCounts(needsCounts && list.isComplete && !isAwaitingPosition);

  // Counts cannot be filtered, so they would contradict an active filter.
  const mapPins = useMapPins(
    list,
    filters.length === 0 || isZoomedOut(focus) ? counts.data : undefined,
    camera,
    viewport,
  );
  return { ...mapPins, focus, camera, location, context, list, counts, filters, setFilters };
}
