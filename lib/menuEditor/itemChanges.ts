import { type ItemOption, type MenuItem, menuItemSchema, type OptionGroup } from '@/types/menu';

/** The fields to write to one item; all fields for a new item. */
export type ItemChange = Pick<MenuItem, 'id'> & Partial<MenuItem>;

function getNextSortIndex(menu: readonly MenuItem[]): number {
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

function findOption(item: MenuItem | undefined, optionId: string): ItemOption | undefined {
  return item?.optionGroups.flatMap(({ options }) => options).find(({ id }) => id === optionId);
}

/** Options whose availability the form did not change take it from `current`. */
function mergeOptionAvailability(
  original: MenuItem,
  edited: MenuItem,
  current: MenuItem | undefined,
): OptionGroup[] {
  return edited.optionGroups.map((group) => ({
    ...group,
    options: group.options.map((option) => {
      const originalOption = findOption(original, option.id);
      const isUnchanged =
        option.available === originalOption?.available &&
        option.soldOutOn === originalOption.soldOutOn;
      const { available, soldOutOn } = findOption(current, option.id) ?? option;
      return isUnchanged ? { ...option, available, soldOutOn } : option;
    }),
  }));
}

/**
 * Returns only the fields that differ from `original`, so that a save keeps what another device
 * has changed since the form opened. An item that is new to its category goes last.
 */
export function getItemChange(
  original: MenuItem | undefined,
  edited: MenuItem,
  menu: readonly MenuItem[],
): ItemChange {
  if (!original) return { ...edited, sortIndex: getNextSortIndex(menu) };

  const changedKeys = menuItemSchema
    .keyof()
    .options.filter((key) => JSON.stringify(edited[key]) !== JSON.stringify(original[key]));
  const change: ItemChange = {
    ...Object.fromEntries(changedKeys.map((key) => [key, edited[key]])),
    id: edited.id,
  };
  if (change.category) change.sortIndex = getNextSortIndex(menu);
  if (change.optionGroups) {
    const current = menu.find(({ id }) => id === edited.id);
    change.optionGroups = mergeOptionAvailability(original, edited, current);
  }
  return change;
}
