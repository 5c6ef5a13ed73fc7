import Supercluster from 'supercluster';

import type { Coordinates } from '@/types/geo';
import type { Camera, Focus, Viewport } from '@/types/map';
import type { CafeCard, CafeCount } from '@/types/tile';

import { getDistanceMeters } from '../geo';
import { fitCamera, getPositionAt, MAX_ZOOM, MIN_ZOOM } from './camera';
import { NEARBY_RADIUS_METERS } from './tileGrid';

/** One café with its card, or a count from the overview for a tile that is not loaded. */
type MapPoint = CafeCount & { card?: CafeCard };

/** `city` is the cluster's main city, and `cityCount` a lower bound for its share of `count`. */
type ClusterTotals = Pick<CafeCount, 'city' | 'count'> & { cityCount: number };

type ClusterIndex = Supercluster<MapPoint, ClusterTotals>;

export interface Cluster extends Omit<MapPoint, 'city'> {
  /** Undefined if no city has most of the cafés. */
  city?: string;
  /** Equal for equal content, so that the map keeps a pin while the index is rebuilt. */
  id: string;
  /** Supercluster's id; undefined for a single point. */
  clusterId?: number;
}

export type ClusterAction =
  | { type: 'openCafe'; cafeId: string }
  | { type: 'listCafes'; cards: CafeCard[] }
  | { type: 'zoomIn'; focus: Focus };

const CLUSTER_RADIUS_POINTS = 48;
const MAIN_CITY_SHARE = 0.7;

export function createClusterIndex(
  cards: readonly CafeCard[],
  counts: readonly CafeCount[],
): ClusterIndex {
  const cardPoints = cards.map((card) => ({
    lat: card.lat,
    lng: card.lng,
    city: card.city,
    count: 1,
    card,
  }));
  const index: ClusterIndex = new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS_POINTS,
    extent: 256,
    map: ({ city, count }) => ({ city, count, cityCount: count }),
    reduce: (totals, part) => {
      totals.count += part.count;
      if (part.city === totals.city) {
        totals.cityCount += part.cityCount;
      } else if (part.cityCount > totals.cityCount) {
        totals.city = part.city;
        totals.cityCount = part.cityCount;
      }
    },
  });
  return index.load(
    [...cardPoints, ...counts].map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
      properties: point,
    })),
  );
}

/** Includes half a viewport on each side, so that pins are in place when the map is dragged. */
export function getClusters(index: ClusterIndex, camera: Camera, viewport: Viewport): Cluster[] {
  const southWest = getPositionAt({ x: -viewport.width, y: viewport.height }, camera);
  const northEast = getPositionAt({ x: viewport.width, y: -viewport.height }, camera);
  return index
    .getClusters(
      [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      Math.round(camera.zoom),
    )
    .map(({ properties, geometry }): Cluster => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const { count } = properties;
      const id = `${count}@${lat.toFixed(5)},${lng.toFixed(5)}`;
      if (!('cluster_id' in properties)) return { ...properties, id: properties.card?.id ?? id };
      const city = properties.cityCount >= count * MAIN_CITY_SHARE ? properties.city : undefined;
      return { id, lat, lng, city, count, clusterId: properties.cluster_id };
    });
}

function zoomInOn({ lat, lng }: Coordinates, zoom: number | null): ClusterAction {
  return { type: 'zoomIn', focus: { kind: 'map', lat, lng, zoom } };
}

/** A press opens a single café, lists cafés that no zoom can separate, and otherwise zooms in. */
export function getClusterAction(
  index: ClusterIndex,
  cluster: Cluster,
  viewport: Viewport,
): ClusterAction {
  if (cluster.card) return { type: 'openCafe', cafeId: cluster.card.id };
  if (cluster.clusterId === undefined) return zoomInOn(cluster, null);

  const points = index.getLeaves(cluster.clusterId, Infinity).map(({ properties }) => properties);
  const cards = points.flatMap(({ card }) => card ?? []);
  const camera = fitCamera(points, viewport);
  const hasUnloadedTiles = cards.length < points.length;
  const fitsOneList = points.every(
    (point) => getDistanceMeters(camera, point) < NEARBY_RADIUS_METERS,
  );
  // The cafés' own positions are not known yet, so the zoom is fitted once their tiles arrive.
  if (hasUnloadedTiles && fitsOneList) return zoomInOn(camera, null);

  const expansionZoom = index.getClusterExpansionZoom(cluster.clusterId);
  if (expansionZoom > MAX_ZOOM) return { type: 'listCafes', cards };
  return zoomInOn(camera, Math.max(camera.zoom, expansionZoom));
}
