import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';
import type { MapPin } from '@/types/map';

// The map page and the plain ground both draw their pins from these values.

export const PIN_SIZE = 38;
export const DOT_SIZE = 16;
export const CUP_SIZE = 20;

/** A cup on its saucer, in a 24 × 24 view box. */
export const CUP_PATH =
  'M4 5h14a3.5 3.5 0 0 1 0 7h-1.1A5 5 0 0 1 12 16H9a5 5 0 0 1-5-5zm13 2v3h1a1.5 1.5 0 0 0 0-3zM3 18h15v2H3z';

export const DOT_COLORS = {
  device: { fill: colors.position, halo: mapColors.positionHalo },
  place: { fill: colors.raised, halo: mapColors.placeHalo },
};

export function isDot(kind: MapPin['kind']): kind is keyof typeof DOT_COLORS {
  return kind in DOT_COLORS;
}
