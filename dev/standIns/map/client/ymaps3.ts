// The exports become the global `ymaps3`. Coordinates are [lng, lat], as in Yandex's API.
import type {
  LngLat,
  YMapCenterZoomLocation,
  YMapMarkerProps,
  YMapProps,
} from '@yandex/ymaps3-types';
import { divIcon, type LatLng, Map as LeafletMap, Marker } from 'leaflet';
import leafletStyleSheet from 'leaflet/dist/leaflet.css';

import { addLabels, LABEL_STYLE_SHEET } from './labels';
import { SchemeLayer } from './schemeLayer';

interface MapProps extends Pick<YMapProps, 'margin' | 'zoomRange'> {
  location: YMapCenterZoomLocation & { duration?: number };
}

interface ListenerProps {
  onActionStart?: () => void;
  onUpdate?: (event: { location: YMapCenterZoomLocation }) => void;
}

interface MapChild {
  attach: (map: YMap) => void;
  detach?: () => void;
}

const STYLE_SHEET = `${leafletStyleSheet}${LABEL_STYLE_SHEET}
.leaflet-container { background: none; font: inherit; outline: none; }`;

function toLngLat({ lat, lng }: LatLng): LngLat {
  return [lng, lat];
}

export const ready = Promise.resolve();

export class YMap {
  readonly leaflet: LeafletMap;
  hasFeaturesLayer = false;

  constructor(container: HTMLElement, props: MapProps, children: MapChild[] = []) {
    document.head.append(
      Object.assign(document.createElement('style'), { textContent: STYLE_SHEET }),
    );
    this.leaflet = new LeafletMap(container.appendChild(document.createElement('div')), {
      attributionControl: false,
      zoomControl: false,
      zoomSnap: 0,
      minZoom: props.zoomRange?.min,
      maxZoom: props.zoomRange?.max,
    });
    this.update(props);
    for (const child of children) this.addChild(child);
  }

  update({ location: { center, zoom, duration = 0 }, margin }: MapProps): void {
    // Leaflet has no margin. Extending it below the visible area moves its centre down as well.
    this.leaflet.getContainer().style.height = `calc(100% + ${margin?.[0] ?? 0}px)`;
    this.leaflet.invalidateSize();
    const target = { lng: center[0], lat: center[1] };
    if (duration > 0) this.leaflet.flyTo(target, zoom, { duration: duration / 1000 });
    else this.leaflet.setView(target, zoom, { animate: false });
  }

  addChild(child: MapChild): void {
    child.attach(this);
  }

  removeChild(child: MapChild): void {
    child.detach?.();
  }
}

export class YMapDefaultSchemeLayer implements MapChild {
  attach({ leaflet }: YMap): void {
    new SchemeLayer({ updateWhenIdle: false }).addTo(leaflet);
    addLabels(leaflet);
  }
}

export class YMapDefaultFeaturesLayer implements MapChild {
  attach(map: YMap): void {
    map.hasFeaturesLayer = true;
  }
}

export class YMapMarker implements MapChild {
  private readonly marker: Marker;

  constructor({ coordinates: [lng, lat], zIndex = 0 }: YMapMarkerProps, element: HTMLElement) {
    // As in Yandex's API, the element's top left corner is at the coordinates.
    const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
    this.marker = new Marker({ lat, lng }, { icon, keyboard: false, zIndexOffset: zIndex * 1000 });
  }

  attach({ leaflet, hasFeaturesLayer }: YMap): void {
    if (!hasFeaturesLayer) throw new Error('YMapMarker requires a YMapDefaultFeaturesLayer');
    this.marker.addTo(leaflet);
  }

  detach(): void {
    this.marker.remove();
  }
}

export class YMapListener implements MapChild {
  constructor(private readonly props: ListenerProps) {}

  attach({ leaflet }: YMap): void {
    const { onActionStart, onUpdate } = this.props;
    leaflet.on('dragstart dblclick keydown', () => onActionStart?.());
    for (const type of ['wheel', 'touchmove']) {
      leaflet.getContainer().addEventListener(type, () => onActionStart?.(), { passive: true });
    }
    leaflet.on('move', () => {
      onUpdate?.({
        location: { center: toLngLat(leaflet.getCenter().wrap()), zoom: leaflet.getZoom() },
      });
    });
  }
}
