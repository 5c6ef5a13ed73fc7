import type { Coordinates } from '@/types/geo';
import type { Camera, Focus, Viewport } from '@/types/map';

import { fitCamera, getFittingZoom, getMetersPerPoint, getScreenOffset } from './camera';
import { clamp } from './clamp';
import { NEARBY_RADIUS_METERS } from './tileGrid';

/** Below this zoom, Discover lists cities instead of cafés. */
const MIN_NEARBY_ZOOM = 8.5;
const MAX_FITTED_ZOOM = 15;
const EMPTY_AREA_ZOOM = 12;
const FITTED_CAFE_COUNT = 5;

/** Kiel, Freiburg, Aachen and Görlitz. With a pin's padding, they span the whole country. */
const OUTERMOST_CITIES = [
  { lat: 54.32, lng: 10.14 },
  { lat: 47.99, lng: 7.85 },
  { lat: 50.78, lng: 6.08 },
  { lat: 51.15, lng: 14.99 },
];

/** A smaller movement, as a pinch causes, keeps the focus on the device or the place. */
const MAX_DRIFT_POINTS = 16;

export function isZoomedOut(focus: Focus | null): boolean {
  return !focus || (focus.zoom !== null && focus.zoom < MIN_NEARBY_ZOOM);
}

/** `nearbyCafes` is sorted by distance. Without a focus, the camera shows the whole country. */
export function getFocusCamera(
  focus: Focus | null,
  nearbyCafes: readonly { card: Coordinates }[],
  viewport: Viewport,
): Camera {
  if (!focus) return fitCamera(OUTERMOST_CITIES, viewport);
  const positions = nearbyCafes.slice(0, FITTED_CAFE_COUNT).map(({ card }) => card);
  const fittedZoom =
    positions.length > 0
      ? clamp(getFittingZoom(focus, positions, viewport), MIN_NEARBY_ZOOM, MAX_FITTED_ZOOM)
      : EMPTY_AREA_ZOOM;
  return { lat: focus.lat, lng: focus.lng, zoom: focus.zoom ?? fittedZoom };
}

/** Returns the focus after the user has moved the map to `camera`. */
export function moveFocus(focus: Focus | null, camera: Camera): Focus {
  if (!focus) return { kind: 'map', ...camera };
  const { x, y } = getScreenOffset(focus, camera);
  return Math.hypot(x, y) <= MAX_DRIFT_POINTS && focus.kind !== 'map'
    ? { ...focus, zoom: camera.zoom }
    : { kind: 'map', ...camera };
}

/** True if the viewport reaches beyond the tiles that the list has loaded. */
export function exceedsNearbyRadius(camera: Camera, { width, height }: Viewport): boolean {
  return (Math.hypot(width, height) / 2) * getMetersPerPoint(camera) > NEARBY_RADIUS_METERS;
}
