import { createRange } from '@/lib/arrays';
import type { Point } from '@/lib/discover/camera';

import { fillPath, hashToUnit, strokePath, type TileCanvas } from './canvas';

const BLOCK_SIZE = 34;
const BLOCKS_PER_ROAD = 5;
const BLOCKS_PER_PARK = 2;
const MAX_WARP = 110;

const COLORS = { street: '#25211D', road: '#2F2A25', park: '#1B271D' };

/** Bends the regular grid of blocks, so that it looks like a grown town. */
function getCorner(column: number, row: number): Point {
  const x = column * BLOCK_SIZE;
  const y = row * BLOCK_SIZE;
  return {
    x: x + 85 * Math.sin(y / 330 + x / 900) + 12 * Math.sin(x / 61 + y / 170),
    y: y + 85 * Math.sin(x / 370 - y / 800) + 12 * Math.sin(y / 53 - x / 190),
  };
}

function listCells(tile: TileCanvas, step: number): [column: number, row: number][] {
  const listIndexes = (start: number): number[] => {
    const first = Math.floor((start - MAX_WARP) / (BLOCK_SIZE * step));
    const count = Math.ceil((tile.size + 2 * MAX_WARP) / (BLOCK_SIZE * step)) + 1;
    return createRange(count).map((index) => (first + index) * step);
  };
  return listIndexes(tile.left).flatMap((column) =>
    listIndexes(tile.top).map((row): [number, number] => [column, row]),
  );
}

function drawGrid(tile: TileCanvas, step: number, color: string, width: number): void {
  const offsets = createRange(step + 1);
  for (const [column, row] of listCells(tile, step)) {
    if (hashToUnit(column, row, step) < 0.8) {
      strokePath(
        tile,
        offsets.map((offset) => getCorner(column + offset, row)),
        color,
        width,
      );
    }
    if (hashToUnit(column, row, -step) < 0.8) {
      strokePath(
        tile,
        offsets.map((offset) => getCorner(column, row + offset)),
        color,
        width,
      );
    }
  }
}

function drawParks(tile: TileCanvas): void {
  for (const [left, top] of listCells(tile, BLOCKS_PER_PARK)) {
    if (hashToUnit(left, top, 0) > 0.07) continue;
    const [right, bottom] = [left + BLOCKS_PER_PARK, top + BLOCKS_PER_PARK];
    const corners = [
      getCorner(left, top),
      getCorner(right, top),
      getCorner(right, bottom),
      getCorner(left, bottom),
    ];
    fillPath(tile, corners, COLORS.park);
  }
}

/** Draws invented streets and parks. */
export function drawStreets(tile: TileCanvas): void {
  const widthScale = Math.sqrt(tile.scale);
  if (tile.zoom >= 12) drawGrid(tile, 1, COLORS.street, 1.6 * widthScale);
  if (tile.zoom >= 11) drawParks(tile);
  if (tile.zoom >= 11) drawGrid(tile, BLOCKS_PER_ROAD, COLORS.road, 2.6 * widthScale);
}
