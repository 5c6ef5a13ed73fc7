import type { MenuItem } from '@/types/menu';

/** The fields to write to one item; all fields for a new item. */
export type ItemChange = Pick<MenuItem, 'id'> & Partial<MenuItem>;

export function getNextSortIndex(menu: readonly MenuItem[]): number {
  return Math.max(-1, ...menu.map(({ sortIndex }) => sortIndex)) + 1;
}

/** Moves one of a category's sorted items. Renumbering also resolves equal `sortIndex` values. */
export function moveItem(
  items: readonly MenuItem[],
  fromIndex: number,
  toIndex: number,
): ItemChange[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems.flatMap(({ id, sortIndex }, index) =>
    sortIndex === index ? [] : { id, sortIndex: index },
  );
}
