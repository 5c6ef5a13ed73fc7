import {
  type Availability,
  type Category,
  categorySchema,
  type MenuItem,
  menuItemSchema,
} from '@/types/menu';

export const MAX_MENU_ITEMS = 300;

export interface MenuSection {
  category: Category;
  items: MenuItem[];
}

/** Returns null for a malformed document: security rules cannot validate nested options. */
export function parseMenuItem(data: unknown): MenuItem | null {
  const item = menuItemSchema.safeParse(data).data;
  if (!item) return null;
  const optionIds = item.optionGroups.flatMap((group) => group.options.map(({ id }) => id));
  return new Set(optionIds).size === optionIds.length ? item : null;
}

export function isAvailableOn(entry: Availability, date: string): boolean {
  return entry.available && entry.soldOutOn !== date;
}

/** An item cannot be ordered either if a required group has too few available options. */
export function isItemOrderable(item: MenuItem, date: string): boolean {
  return (
    !item.deleted &&
    isAvailableOn(item, date) &&
    item.optionGroups.every(
      ({ options, minSelections }) =>
        options.filter((option) => isAvailableOn(option, date)).length >= minSelections,
    )
  );
}

/** A sold-out default is not substituted: the customer has to choose. */
export function getDefaultOptionIds(item: MenuItem, date: string): string[] {
  return item.optionGroups.flatMap(({ options, maxSelections }) =>
    options
      .filter((option) => option.isDefault && isAvailableOn(option, date))
      .slice(0, maxSelections)
      .map(({ id }) => id),
  );
}

/** Returns the non-empty categories in menu order, each sorted by `sortIndex`. */
export function groupMenuByCategory(items: readonly MenuItem[]): MenuSection[] {
  return categorySchema.options
    .map((category) => ({
      category,
      items: items
        .filter((item) => item.category === category)
        .sort((left, right) => left.sortIndex - right.sortIndex),
    }))
    .filter((section) => section.items.length > 0);
}
