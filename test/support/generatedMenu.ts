import { createRange } from '@/lib/arrays';
import { categorySchema, type MenuItem } from '@/types/menu';

import { buildMenuItem } from './builders';

/** Spreads `itemCount` items with ten options each over the categories: "coffee 0", "coffee 1" … */
export function buildGeneratedMenu(itemCount: number): MenuItem[] {
  const template = buildMenuItem();
  return categorySchema.options.flatMap((category) =>
    createRange(itemCount / categorySchema.options.length).map((sortIndex) => ({
      ...template,
      id: `${category}-${sortIndex}`,
      name: `${category} ${sortIndex}`,
      category,
      sortIndex,
    })),
  );
}
