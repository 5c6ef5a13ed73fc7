import type { Category, MenuItem } from '@/types/menu';

import { groupBy } from '../arrays';
import { groupMenuByCategory } from '../menu';
import { getSharedOptions, type SharedOption } from './availability';

/** `index` counts from the last heading. */
export type MenuEditorRow = { key: string } & (
  | { type: 'category'; category: Category }
  | { type: 'group'; label: string }
  | { type: 'item'; index: number; item: MenuItem; categoryItems: MenuItem[] }
  | { type: 'option'; index: number; option: SharedOption }
);

export function getItemRows(menu: readonly MenuItem[]): MenuEditorRow[] {
  return groupMenuByCategory(menu).flatMap(({ category, items }): MenuEditorRow[] => [
    { type: 'category', key: `category/${category}`, category },
    ...items.map((item, index): MenuEditorRow => ({
      type: 'item',
      key: `item/${item.id}`,
      index,
      item,
      categoryItems: items,
    })),
  ]);
}

export function getOptionRows(menu: readonly MenuItem[], today: string): MenuEditorRow[] {
  const sortedMenu = groupMenuByCategory(menu).flatMap(({ items }) => items);
  const groups = groupBy(getSharedOptions(sortedMenu, today), (option) => option.groupLabel);
  return [...groups].flatMap(([label, options]): MenuEditorRow[] => [
    { type: 'group', key: `group/${label}`, label },
    ...options.map((option, index): MenuEditorRow => ({
      type: 'option',
      key: `option/${option.key}`,
      index,
      option,
    })),
  ]);
}
