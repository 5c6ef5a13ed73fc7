import { type Coords, GridLayer } from 'leaflet';

import { projectPosition } from '@/lib/discover/camera';
import { GERMANY_OUTLINE } from '@/lib/discover/germanyOutline';

import { fillPath, strokePath, type TileCanvas } from './canvas';
import { drawCities } from './drawCities';
import { drawStreets } from './drawStreets';
import { DRAWING_ZOOM } from './towns';

const TILE_SIZE = 256;
const PIXEL_RATIO = 2;
const MAX_OUTLINE_ZOOM = 8;

const OUTLINE = GERMANY_OUTLINE.map((corner) => projectPosition(corner, DRAWING_ZOOM));

function drawCountry(tile: TileCanvas): void {
  fillPath(tile, OUTLINE, '#241F1A');
  strokePath(tile, [...OUTLINE, ...OUTLINE.slice(0, 1)], '#4A3F34', 1.5);
}

/** Draws its tiles on canvases, so the map needs no network. */
export class SchemeLayer extends GridLayer {
  protected override createTile({ x, y, z: zoom }: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * PIXEL_RATIO;
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context');
    context.scale(PIXEL_RATIO, PIXEL_RATIO);

    const scale = 2 ** (zoom - DRAWING_ZOOM);
    const size = TILE_SIZE / scale;
    const tile = { context, zoom, scale, size, left: x * size, top: y * size };
    if (zoom <= MAX_OUTLINE_ZOOM) drawCountry(tile);
    drawStreets(tile);
    drawCities(tile);
    return canvas;
  }
}
