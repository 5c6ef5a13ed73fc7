import { type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';

import { sumBy } from '@/lib/arrays';
import { drinkColors } from '@/theme/illustrationColors';

import type { DrinkRecipe } from './drinkRecipes';

/** Paths in a 100 × 100 view box. `top` and `bottom` bound the liquid. */
const GLASS_SHAPES = {
  small: {
    top: 36,
    bottom: 68,
    body: 'M24 36H70L66 60Q64.5 68 57 68H37Q29.5 68 28 60Z',
    handle: 'M69.5 42C84 40 84 60 66.5 59',
    shine: 'M31 42L33.5 58',
    saucer: 'M25 73H69',
  },
  cup: {
    top: 24,
    bottom: 76,
    body: 'M16 24H76L71 65Q69.5 76 59 76H33Q22.5 76 21 65Z',
    handle: 'M75 34C94 31 93 61 72 59',
    shine: 'M24 32L28 64',
    saucer: 'M16 82H76',
  },
  tall: {
    top: 12,
    bottom: 84,
    body: 'M21 12H73L68 74Q67 84 57 84H37Q27 84 26 74Z',
    handle: 'M72 27C92 24 91 60 69.5 58',
    shine: 'M29 20L33 72',
    saucer: 'M21 90H73',
  },
};

const ICE_CUBES = [
  { x: 33, y: 22, angle: -12 },
  { x: 50, y: 28, angle: 16 },
  { x: 38, y: 42, angle: 8 },
];

export function DrinkGlass({ recipe, size }: { recipe: DrinkRecipe; size: number }): ReactNode {
  const clipId = useId();
  const { top, bottom, body, handle, shine, saucer } = GLASS_SHAPES[recipe.glass];
  const layers = recipe.layers.map(([ingredient], index) => ({
    ingredient,
    height: sumBy(recipe.layers.slice(0, index + 1), ([, share]) => share) * (bottom - top),
  }));

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={body} />
        </ClipPath>
      </Defs>
      <Path d={body} fill={drinkColors.glassFill} />
      <G clipPath={`url(#${clipId})`}>
        {/* Each layer reaches the bottom and lower ones cover it, which leaves no seams. */}
        {layers.reverse().map(({ ingredient, height }) => (
          <Rect
            key={ingredient}
            y={bottom - height}
            width={100}
            height={height}
            fill={drinkColors[ingredient]}
          />
        ))}
        {recipe.iced &&
          ICE_CUBES.map(({ x, y, angle }) => (
            <Rect
              key={x}
              x={x}
              y={y}
              width={14}
              height={14}
              rx={3}
              fill={drinkColors.shine}
              transform={`rotate(${angle} ${x} ${y})`}
            />
          ))}
      </G>
      <G fill="none" stroke={drinkColors.glass} strokeLinecap="round" strokeLinejoin="round">
        <Path d={body} strokeWidth={2.5} />
        {!recipe.iced && <Path d={handle} strokeWidth={4} />}
        <Path d={saucer} strokeWidth={4} />
        <Path d={shine} stroke={drinkColors.shine} strokeWidth={2.5} />
      </G>
    </Svg>
  );
}
