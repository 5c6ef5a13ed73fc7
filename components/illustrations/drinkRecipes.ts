import type { drinkColors } from '@/theme/illustrationColors';

export interface DrinkRecipe {
  glass: 'small' | 'cup' | 'tall';
  /** From the bottom up, each with its share of the glass's height. */
  layers: [ingredient: keyof typeof drinkColors, share: number][];
  iced?: boolean;
}

// prettier-ignore
export const DRINK_RECIPES = {
  espresso: { glass: 'small', layers: [['espresso', 0.48], ['crema', 0.18]] },
  cortado: { glass: 'small', layers: [['espresso', 0.4], ['milk', 0.36], ['foam', 0.14]] },
  americano: { glass: 'cup', layers: [['espresso', 0.72], ['crema', 0.12]] },
  filter: { glass: 'tall', layers: [['coffee', 0.82]] },
  flatWhite: { glass: 'cup', layers: [['espresso', 0.38], ['milk', 0.42], ['foam', 0.12]] },
  cappuccino: { glass: 'cup', layers: [['espresso', 0.3], ['milk', 0.28], ['foam', 0.38]] },
  latte: { glass: 'cup', layers: [['milkCoffee', 0.72], ['foam', 0.2]] },
  latteMacchiato: { glass: 'tall', layers: [['milk', 0.48], ['crema', 0.2], ['foam', 0.28]] },
  mocha: { glass: 'tall', layers: [['chocolate', 0.18], ['coffee', 0.26], ['milk', 0.3], ['foam', 0.2]] },
  icedCoffee: { glass: 'tall', layers: [['milk', 0.4], ['crema', 0.24], ['coffee', 0.24]], iced: true },
  hotChocolate: { glass: 'cup', layers: [['cocoa', 0.7], ['foam', 0.24]] },
  chai: { glass: 'tall', layers: [['chai', 0.72], ['foam', 0.22]] },
  matcha: { glass: 'tall', layers: [['milk', 0.34], ['matcha', 0.44], ['foam', 0.16]] },
  tea: { glass: 'cup', layers: [['tea', 0.8]] },
} satisfies Record<string, DrinkRecipe>;

export type DrinkName = keyof typeof DRINK_RECIPES;
