import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { createRange } from '@/lib/arrays';
import { getMetersPerPoint, type Point, projectPosition } from '@/lib/discover/camera';
import { GERMANY_OUTLINE } from '@/lib/discover/germanyOutline';
import { formatDistance } from '@/lib/geo';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';
import { fonts } from '@/theme/typography';
import type { Coordinates } from '@/types/geo';
import type { Camera, Viewport } from '@/types/map';

const GRID_SPACING = 22;
const MAX_OUTLINE_ZOOM = 8;
const RING_METERS = [100, 250, 500, 1000, 2000, 5000, 10_000];
const MIN_RING_RADIUS = 44;

interface GroundDrawingProps {
  camera: Camera;
  size: Viewport;
  /** The centre of the distance rings. */
  origin: Coordinates | undefined;
  toPoint: (position: Coordinates) => Point;
}

/** Gives orientation without a map: a dot grid, the country's outline and distance rings. */
export function GroundDrawing({ camera, size, origin, toPoint }: GroundDrawingProps): ReactNode {
  const { language } = useLocale();
  const worldPoint = projectPosition(camera, camera.zoom);
  const gridRows = createRange(Math.ceil(size.height / GRID_SPACING) + 1);
  const outline = camera.zoom <= MAX_OUTLINE_ZOOM ? GERMANY_OUTLINE.map(toPoint) : null;
  const ringCenter = origin && toPoint(origin);
  const rings = RING_METERS.map((meters) => ({
    meters,
    radius: meters / getMetersPerPoint(camera),
  })).filter(({ radius }) => radius >= MIN_RING_RADIUS && radius <= size.width + size.height);

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      {outline && (
        <Polygon
          points={outline.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={mapColors.land}
          stroke={colors.borderStrong}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      <G
        transform={`translate(${-worldPoint.x % GRID_SPACING} ${-worldPoint.y % GRID_SPACING})`}
        stroke={mapColors.grid}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[0.01, GRID_SPACING - 0.01]}
      >
        {gridRows.map((row) => (
          <Line
            key={row}
            x1={0}
            x2={size.width + GRID_SPACING}
            y1={row * GRID_SPACING}
            y2={row * GRID_SPACING}
          />
        ))}
      </G>
      {ringCenter &&
        rings.map(({ meters, radius }) => (
          <G key={meters} transform={`translate(${ringCenter.x} ${ringCenter.y})`}>
            <Circle
              r={radius}
              fill={colors.accent}
              fillOpacity={0.025}
              stroke={colors.borderStrong}
            />
            <SvgText
              x={5 - radius}
              y={4}
              fill={colors.muted}
              fontFamily={fonts.semiBold}
              fontSize={11}
            >
              {formatDistance(meters, language)}
            </SvgText>
          </G>
        ))}
    </Svg>
  );
}
