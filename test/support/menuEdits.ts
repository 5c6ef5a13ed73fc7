import type { ItemOption, MenuItem } from '@/types/menu';

function mapOptions(item: MenuItem, transform: (options: ItemOption[]) => ItemOption[]): MenuItem {
  const optionGroups = item.optionGroups.map((group) => ({
    ...group,
    options: transform(group.options),
  }));
  return { ...item, optionGroups };
}

export function changeOption(item: MenuItem, optionId: string, changes: Partial<ItemOption>) {
  return mapOptions(item, (options) =>
    options.map((option) => (option.id === optionId ? { ...option, ...changes } : option)),
  );
}

export function deleteOption(item: MenuItem, optionId: string) {
  return mapOptions(item, (options) => options.filter(({ id }) => id !== optionId));
}
