import type { Point } from '@/lib/discover/camera';

/** One tile's canvas. Its area is given in points at `DRAWING_ZOOM`. */
export interface TileCanvas {
  context: CanvasRenderingContext2D;
  zoom: number;
  /** Screen points per drawing point. */
  scale: number;
  left: number;
  top: number;
  size: number;
}

export function isNearTile(
  { left, top, size }: TileCanvas,
  { x, y }: Point,
  margin: number,
): boolean {
  return (
    x > left - margin && x < left + size + margin && y > top - margin && y < top + size + margin
  );
}

function tracePath({ context, left, top, scale }: TileCanvas, points: Point[]): void {
  context.beginPath();
  for (const { x, y } of points) context.lineTo((x - left) * scale, (y - top) * scale);
}

/** `width` is in screen points. */
export function strokePath(tile: TileCanvas, points: Point[], color: string, width: number): void {
  tracePath(tile, points);
  Object.assign(tile.context, {
    strokeStyle: color,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  tile.context.stroke();
}

export function fillPath(tile: TileCanvas, points: Point[], color: string): void {
  tracePath(tile, points);
  tile.context.fillStyle = color;
  tile.context.fill();
}

/** Returns a number in [0, 1) that depends only on the arguments, so that adjacent tiles agree. */
export function hashToUnit(x: number, y: number, salt: number): number {
  const value = Math.sin(x * 127.1 + y * 311.7 + salt * 74.7) * 43758.5453;
  return value - Math.floor(value);
}
