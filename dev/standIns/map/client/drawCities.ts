import { createRange } from '@/lib/arrays';
import type { Point } from '@/lib/discover/camera';

import { hashToUnit, isNearTile, strokePath, type TileCanvas } from './canvas';
import { type Town, TOWNS } from './towns';

const RING_RADIUS = 85;
const RADIAL_COUNT = 7;
const CITY_RADIUS = 3000;
const LINKS_PER_CITY = 4;
const MIN_DETAIL_ZOOM = 9;

const COLORS = { mainRoad: '#39322A', motorway: '#2F2A25', river: '#1E3442' };

const CITIES = TOWNS.filter(({ population }) => population >= 35_000);

/** Each city is linked to its nearest neighbours. */
const MOTORWAYS = CITIES.flatMap((city) => {
  const getDistance = ({ x, y }: Point): number => Math.hypot(x - city.x, y - city.y);
  return [...CITIES]
    .sort((left, right) => getDistance(left) - getDistance(right))
    .slice(1, LINKS_PER_CITY + 1)
    .map((neighbour) => [city, neighbour]);
});

function getPolarPoint(center: Point, angle: number, radius: number): Point {
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}

function drawRiver(tile: TileCanvas, city: Town): void {
  const points = createRange(301).map((index) => {
    const offset = (index / 150 - 1) * CITY_RADIUS;
    const meander = 32 * Math.sin(offset / 70) + 160 * Math.sin(offset / 610);
    return { x: city.x - 150 - meander, y: city.y + offset };
  });
  strokePath(tile, points, COLORS.river, 14 * tile.scale ** 0.6);
}

function drawMainRoads(tile: TileCanvas, city: Town): void {
  const width = 5 * Math.sqrt(tile.scale);
  const ring = createRange(49).map((index) => {
    const angle = (index / 48) * 2 * Math.PI;
    return getPolarPoint(city, angle, RING_RADIUS * (1 - 0.05 * Math.cos(4 * angle)));
  });
  strokePath(tile, ring, COLORS.mainRoad, 1.3 * width);

  for (const index of createRange(RADIAL_COUNT)) {
    const angle =
      ((index + 0.6 * hashToUnit(city.lat, city.lng, index)) / RADIAL_COUNT) * 2 * Math.PI;
    const road = createRange(30).map((step) =>
      getPolarPoint(
        city,
        angle + 0.07 * Math.sin(step / 3 + index),
        RING_RADIUS + (step * CITY_RADIUS) / 30,
      ),
    );
    strokePath(tile, road, COLORS.mainRoad, 0.8 * width);
  }
}

/** Draws invented main roads and rivers around the real positions of the cities. */
export function drawCities(tile: TileCanvas): void {
  if (tile.zoom < MIN_DETAIL_ZOOM) {
    for (const motorway of MOTORWAYS) strokePath(tile, motorway, COLORS.motorway, tile.zoom / 5);
    return;
  }
  const cities = CITIES.filter((city) => isNearTile(tile, city, CITY_RADIUS));
  for (const city of cities.filter(({ population }) => population >= 200_000))
    drawRiver(tile, city);
  for (const city of cities) drawMainRoads(tile, city);
}
