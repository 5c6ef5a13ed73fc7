import type { Coordinates } from '@/types/geo';
import type { Camera, Viewport } from '@/types/map';

import { clamp } from './clamp';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_METERS = 40_075_017;
const MAX_MERCATOR_LAT = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Keeps a fitted pin inside the viewport. */
const FIT_PADDING = 28;
const MIN_FIT_RADIUS = 24;

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator. Returns points from the world's north-west corner. */
export function projectPosition({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const lat = Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {
    lat: clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT),
    lng: clamp((x / worldSize - 0.5) * 360, -180, 180),
  };
}

/** Returns where `position` is drawn, relative to the centre of the viewport. */
export function getScreenOffset(position: Coordinates, camera: Camera): Point {
  const point = projectPosition(position, camera.zoom);
  const center = projectPosition(camera, camera.zoom);
  return { x: point.x - center.x, y: point.y - center.y };
}

/** The inverse of `getScreenOffset`. */
export function getPositionAt(offset: Point, camera: Camera): Coordinates {
  const center = projectPosition(camera, camera.zoom);
  return unprojectPoint({ x: center.x + offset.x, y: center.y + offset.y }, camera.zoom);
}

export function getMetersPerPoint({ lat, zoom }: Camera): number {
  return (EQUATOR_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

export function isInViewport(position: Coordinates, camera: Camera, viewport: Viewport): boolean {
  const { x, y } = getScreenOffset(position, camera);
  return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
}

export function changeZoom(camera: Camera, zoomDelta: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) };
}

/** Returns the highest zoom at which a camera on `center` shows all `positions`. */
export function getFittingZoom(
  center: Coordinates,
  positions: readonly Coordinates[],
  viewport: Viewport,
): number {
  const radiusX = Math.max(viewport.width / 2 - FIT_PADDING, MIN_FIT_RADIUS);
  const radiusY = Math.max(viewport.height / 2 - FIT_PADDING, MIN_FIT_RADIUS);
  const scale = positions.reduce((minScale, position) => {
    const { x, y } = getScreenOffset(position, { lat: center.lat, lng: center.lng, zoom: 0 });
    return Math.min(minScale, radiusX / Math.abs(x), radiusY / Math.abs(y));
  }, Infinity);
  return clamp(Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
}

/** Returns the closest camera that shows all `positions`, which must not be empty. */
export function fitCamera(positions: readonly Coordinates[], viewport: Viewport): Camera {
  const points = positions.map((position) => projectPosition(position, 0));
  const getMidpoint = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const center = unprojectPoint(
    { x: getMidpoint(points.map(({ x }) => x)), y: getMidpoint(points.map(({ y }) => y)) },
    0,
  );
  return { ...center, zoom: getFittingZoom(center, positions, viewport) };
}
