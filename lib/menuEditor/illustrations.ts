import { type Category, categorySchema, type IllustrationName, type MenuItem } from '@/types/menu';

import { toSearchKey } from '../text';

/** The first illustration of each category is its default. */
// prettier-ignore
export const CATEGORY_ILLUSTRATIONS: Record<Category, [IllustrationName, ...IllustrationName[]]> = {
  coffee: [
    'cappuccino', 'espresso', 'americano', 'filter', 'cortado', 'flatWhite', 'latte',
    'latteMacchiato', 'mocha', 'icedCoffee', 'hotChocolate', 'chai', 'matcha', 'tea',
  ],
  snack: ['sandwich', 'croissant', 'pretzel', 'bagel', 'salad', 'bowl', 'banana'],
  roll: ['roll', 'cheeseRoll', 'baguette'],
  cookie: ['cookie', 'doughnut', 'chocolate', 'waffle'],
  cake: ['cakeSlice', 'cupcake', 'pie'],
};

/**
 * Finds the illustration whose label ends a word of `itemName`. The last such word names the
 * product, as in "Espresso cookie", and the longest label wins a tie.
 */
export function suggestIllustration(
  itemName: string,
  getLabel: (illustration: IllustrationName) => string,
): Pick<MenuItem, 'category' | 'illustration'> | undefined {
  const words = `${toSearchKey(itemName)} `;
  const matches = categorySchema.options.flatMap((category) =>
    CATEGORY_ILLUSTRATIONS[category].flatMap((illustration) => {
      const label = `${toSearchKey(getLabel(illustration))} `;
      const start = words.lastIndexOf(label);
      return start === -1
        ? []
        : { suggestion: { category, illustration }, start, end: start + label.length };
    }),
  );
  return matches.sort((left, right) => right.end - left.end || left.start - right.start)[0]
    ?.suggestion;
}
