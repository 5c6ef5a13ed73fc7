// Runs inside the map page. `npm run generate:map` bundles it into mapPageScript.generated.ts.
import type { YMap, YMapLocationRequest, YMapMarker } from '@yandex/ymaps3-types';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/discover/camera';
import type { MapCommand, MapEvent, MapPin } from '@/types/map';

import { createPinElement } from './pinElement';

type CameraCommand = Extract<MapCommand, { type: 'setCamera' }>;

declare const window: Window & { ReactNativeWebView?: { postMessage: (data: string) => void } };

const ANIMATION_MS = 350;
const CAMERA_REPORT_DEBOUNCE_MS = 120;

const markersByPin = new Map<string, YMapMarker>();
let map: YMap | undefined;
let isMovedByUser = false;
let reportTimer: number | undefined;

function postEvent(event: MapEvent): void {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(event));
}

function createMap(location: YMapLocationRequest, topInset: number): YMap {
  const listener = new ymaps3.YMapListener({
    onActionStart: () => {
      isMovedByUser = true;
    },
    onUpdate: ({ location: { center, zoom } }) => {
      if (!isMovedByUser) return;
      window.clearTimeout(reportTimer);
      reportTimer = window.setTimeout(
        () => postEvent({ type: 'cameraMoved', camera: { lng: center[0], lat: center[1], zoom } }),
        CAMERA_REPORT_DEBOUNCE_MS,
      );
    },
  });
  const container = document.body.appendChild(document.createElement('div'));
  return new ymaps3.YMap(
    container,
    {
      location,
      margin: [topInset, 0, 0, 0],
      theme: 'dark',
      behaviors: ['drag', 'pinchZoom', 'scrollZoom', 'dblClick', 'oneFingerZoom'],
      zoomRange: { min: MIN_ZOOM, max: MAX_ZOOM },
      zoomRounding: 'smooth',
    },
    [new ymaps3.YMapDefaultSchemeLayer({}), new ymaps3.YMapDefaultFeaturesLayer({}), listener],
  );
}

function setCamera({ camera, topInset, isAnimated }: CameraCommand): void {
  isMovedByUser = false;
  window.clearTimeout(reportTimer);
  const location: YMapLocationRequest = { center: [camera.lng, camera.lat], zoom: camera.zoom };
  if (map) {
    const duration = isAnimated ? ANIMATION_MS : 0;
    map.update({ location: { ...location, duration }, margin: [topInset, 0, 0, 0] });
  } else {
    map = createMap(location, topInset);
  }
}

/** Unchanged pins keep their markers, so that they do not flicker. */
function setPins(pins: MapPin[]): void {
  const pinsByKey = new Map(pins.map((pin) => [JSON.stringify(pin), pin]));
  for (const [key, marker] of markersByPin) {
    if (pinsByKey.has(key)) continue;
    map?.removeChild(marker);
    markersByPin.delete(key);
  }
  for (const [key, pin] of pinsByKey) {
    if (markersByPin.has(key)) continue;
    const element = createPinElement(pin, () => postEvent({ type: 'pinPressed', pinId: pin.id }));
    const zIndex = element instanceof HTMLButtonElement ? 1 : 0;
    const marker = new ymaps3.YMapMarker({ coordinates: [pin.lng, pin.lat], zIndex }, element);
    map?.addChild(marker);
    markersByPin.set(key, marker);
  }
}

async function startPage(): Promise<void> {
  await ymaps3.ready;
  window.addEventListener('message', ({ source, data }: MessageEvent<MapCommand>) => {
    // In a WebView, the page is its own parent.
    if (source !== window.parent) return;
    try {
      if (data.type === 'setCamera') setCamera(data);
      if (data.type === 'setPins') setPins(data.pins);
    } catch {
      postEvent({ type: 'error' });
    }
  });
}

startPage().then(
  () => postEvent({ type: 'ready' }),
  () => postEvent({ type: 'error' }),
);
