import bagel from '@/assets/illustrations/bagel.webp';
import baguette from '@/assets/illustrations/baguette.webp';
import banana from '@/assets/illustrations/banana.webp';
import bowl from '@/assets/illustrations/bowl.webp';
import cakeSlice from '@/assets/illustrations/cakeSlice.webp';
import cheeseRoll from '@/assets/illustrations/cheeseRoll.webp';
import chocolate from '@/assets/illustrations/chocolate.webp';
import cookie from '@/assets/illustrations/cookie.webp';
import croissant from '@/assets/illustrations/croissant.webp';
import cupcake from '@/assets/illustrations/cupcake.webp';
import doughnut from '@/assets/illustrations/doughnut.webp';
import pie from '@/assets/illustrations/pie.webp';
import pretzel from '@/assets/illustrations/pretzel.webp';
import roll from '@/assets/illustrations/roll.webp';
import salad from '@/assets/illustrations/salad.webp';
import sandwich from '@/assets/illustrations/sandwich.webp';
import waffle from '@/assets/illustrations/waffle.webp';
import type { IllustrationName } from '@/types/menu';

import type { DrinkName } from './drinkRecipes';

export const FOOD_IMAGES: Record<Exclude<IllustrationName, DrinkName>, number> = {
  bagel,
  baguette,
  banana,
  bowl,
  cakeSlice,
  cheeseRoll,
  chocolate,
  cookie,
  croissant,
  cupcake,
  doughnut,
  pie,
  pretzel,
  roll,
  salad,
  sandwich,
  waffle,
};
