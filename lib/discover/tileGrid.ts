import type { Coordinates } from '@/types/geo';
import type { Cell } from '@/types/tile';

import { createRange } from '../arrays';

export const NEARBY_RADIUS_METERS = 10_000;
export const OVERVIEW_TILE_ID = 'overview';

// A cell measures about 5.5 by 5.5 km. Changing it requires `npm run rebuild-tiles` and a release.
const TILE_LAT_DEGREES = 0.05;
const TILE_LNG_DEGREES = 0.08;

/** Two cells span at least the nearby radius everywhere in Germany. */
const NEARBY_CELL_OFFSETS = [-2, -1, 0, 1, 2];

function getCell({ lat, lng }: Coordinates): Cell {
  return { row: Math.floor(lat / TILE_LAT_DEGREES), column: Math.floor(lng / TILE_LNG_DEGREES) };
}

function toTileId({ row, column }: Cell): string {
  return `${row}_${column}`;
}

export function parseTileId(tileId: string): Cell {
  const [row, column] = tileId.split('_');
  return { row: Number(row), column: Number(column) };
}

export function getTileId(position: Coordinates): string {
  return toTileId(getCell(position));
}

/** Returns the ids of the 5 × 5 tiles that cover the nearby radius of `center`, row by row. */
export function getNearbyTileIds(center: Coordinates): string[] {
  const { row, column } = getCell(center);
  return NEARBY_CELL_OFFSETS.flatMap((rowOffset) =>
    NEARBY_CELL_OFFSETS.map((offset) =>
      toTileId({ row: row + rowOffset, column: column + offset }),
    ),
  );
}

/** Splits `tileIds`, given row by row, into filled rectangles, each of which is one range query. */
export function splitIntoRectangles(tileIds: readonly string[]): string[][] {
  const remainingIds = new Set(tileIds);
  const rectangles: string[][] = [];
  for (const cornerId of tileIds) {
    if (!remainingIds.has(cornerId)) continue;
    const corner = parseTileId(cornerId);
    const getRowIds = (rowOffset: number, width: number): string[] =>
      createRange(width).map((offset) =>
        toTileId({ row: corner.row + rowOffset, column: corner.column + offset }),
      );
    const isRemaining = (id: string): boolean => remainingIds.has(id);

    let width = 1;
    while (getRowIds(0, width + 1).every(isRemaining)) width++;
    let height = 1;
    while (getRowIds(height, width).every(isRemaining)) height++;

    const rectangle = createRange(height).flatMap((rowOffset) => getRowIds(rowOffset, width));
    for (const id of rectangle) remainingIds.delete(id);
    rectangles.push(rectangle);
  }
  return rectangles;
}
