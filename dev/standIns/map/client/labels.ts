import { type Bounds, bounds, divIcon, layerGroup, type Map as LeafletMap, marker } from 'leaflet';

import { type Town, TOWNS } from './towns';

const MIN_DISTRICT_ZOOM = 11;
const LABEL_WIDTH = 200;
const LABEL_SPACING = 10;
const CHARACTER_WIDTH = 8;

/** Beneath the town's position, which a pin often covers. */
const LABEL_OFFSET = 22;

export const LABEL_STYLE_SHEET = `
.label { text-align: center; font-size: 12px; font-weight: 800; color: #B3A79B; white-space: nowrap;
  text-shadow: 0 0 4px #1B1815, 0 0 4px #1B1815; }
.label.district { font-size: 10px; letter-spacing: 1px; text-transform: uppercase; color: #948980; }`;

function isVisibleAt(town: Town, zoom: number): boolean {
  if (zoom >= MIN_DISTRICT_ZOOM) return true;
  return town.population >= Math.min(1500 * 2.6 ** (MIN_DISTRICT_ZOOM - zoom), 480_000);
}

/** Labels the largest towns in view whose names do not overlap. */
export function addLabels(map: LeafletMap): void {
  const layer = layerGroup().addTo(map);
  const updateLabels = (): void => {
    const area = map.getBounds().pad(0.3);
    const zoom = map.getZoom();
    const occupiedBoxes: Bounds[] = [];
    layer.clearLayers();
    for (const town of TOWNS.filter(
      (row) => isVisibleAt(row, zoom) && area.contains([row.lat, row.lng]),
    )) {
      const center = map.project(town);
      const halfSize: [number, number] = [
        (town.name.length * CHARACTER_WIDTH + LABEL_SPACING) / 2,
        LABEL_SPACING,
      ];
      const box = bounds(center.subtract(halfSize), center.add(halfSize));
      if (occupiedBoxes.some((other) => other.overlaps(box))) continue;
      occupiedBoxes.push(box);

      const html = Object.assign(document.createElement('span'), { textContent: town.name });
      const className = town.isDistrict ? 'label district' : 'label';
      const icon = divIcon({
        html,
        className,
        iconSize: [LABEL_WIDTH, 16],
        iconAnchor: [LABEL_WIDTH / 2, -LABEL_OFFSET],
      });
      marker(town, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(layer);
    }
  };
  map.on('moveend', updateLabels);
  updateLabels();
}
