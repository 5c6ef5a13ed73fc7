import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import type { TileCafeCount } from '@/lib/discover/cafeCounts';
import {
  type Cluster,
  type ClusterAction,
  createClusterIndex,
  getClusterAction,
  getClusters,
} from '@/lib/discover/clusters';
import { isZoomedOut } from '@/lib/discover/focus';
import { useLocale } from '@/locales/useLocale';
import { useDiscoverStore } from '@/store/discoverStore';
import type { Camera, MapPin, Viewport } from '@/types/map';

import type { CafeList } from './useCafeList';
import { useLastPosition } from './useLastPosition';

export interface MapPins {
  pins: MapPin[];
  getPinAction: (pinId: string) => ClusterAction | undefined;
}

function toPin(
  { id, lat, lng, card, count, city }: Cluster,
  namesCity: boolean,
  t: TFunction,
): MapPin {
  if (card) return { id, lat, lng, kind: 'cafe', label: t('map.pin', { name: card.name }) };
  const label = t('map.pin', {
    name: [t('discover.cafeCount', { count }), city].filter(Boolean).join(', '),
  });
  return { id, lat, lng, kind: 'cluster', label, count, caption: namesCity ? city : undefined };
}

/** Clusters the loaded cafés, together with `counts` for the tiles that are not loaded. */
export function useMapPins(
  { tiles, matchingCards }: CafeList,
  counts: TileCafeCount[] | undefined,
  camera: Camera,
  viewport: Viewport,
): MapPins {
  const { t } = useLocale();
  const focus = useDiscoverStore((state) => state.focus);
  const position = useLastPosition();

  const index = useMemo(() => {
    const loadedIds = new Set(tiles.map(({ id }) => id));
    const otherCounts = counts?.filter(({ tileId }) => !loadedIds.has(tileId)) ?? [];
    return createClusterIndex(matchingCards, otherCounts);
  }, [tiles, matchingCards, counts]);
  const clusters = useMemo(() => getClusters(index, camera, viewport), [index, camera, viewport]);

  const pins = useMemo(() => {
    const markers: MapPin[] = [];
    if (position)
      markers.push({ ...position, id: '@device', kind: 'device', label: t('map.device') });
    if (focus?.kind === 'place') {
      markers.push({
        lat: focus.lat,
        lng: focus.lng,
        id: '@place',
        kind: 'place',
        label: focus.name ?? '',
      });
    }
    return [...markers, ...clusters.map((cluster) => toPin(cluster, isZoomedOut(focus), t))];
  }, [clusters, focus, position, t]);

  const getPinAction = (pinId: string): ClusterAction | undefined => {
    const cluster = clusters.find(({ id }) => id === pinId);
    return cluster && getClusterAction(index, cluster, viewport);
  };
  return { pins, getPinAction };
}
