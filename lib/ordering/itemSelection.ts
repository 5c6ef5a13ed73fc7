import { type Allergen, allergenSchema, type MenuItem, type OptionGroup } from '@/types/menu';

import { isAvailableOn } from '../menu';
import { getSelectedOptions } from '../orderLines';

interface AllergenSummary {
  allergens: Allergen[];
  /** The item's name and the labels of the selected options that have no declaration. */
  undeclaredNames: string[];
}

export function countSelected(group: OptionGroup, optionIds: readonly string[]): number {
  return group.options.filter(({ id }) => optionIds.includes(id)).length;
}

/** Returns `optionIds` after a tap on `optionId`, which belongs to `group`. */
export function toggleOption(
  group: OptionGroup,
  optionIds: readonly string[],
  optionId: string,
): readonly string[] {
  const isSingleChoice = group.maxSelections === 1;
  if (optionIds.includes(optionId)) {
    const isRequired = isSingleChoice && group.minSelections > 0;
    return isRequired ? optionIds : optionIds.filter((id) => id !== optionId);
  }
  if (isSingleChoice) {
    const otherGroupIds = optionIds.filter(
      (id) => !group.options.some((option) => option.id === id),
    );
    return [...otherGroupIds, optionId];
  }
  return countSelected(group, optionIds) < group.maxSelections
    ? [...optionIds, optionId]
    : optionIds;
}

/** Drops options that are deleted, sold out on `date` or over a group's maximum. Adds none. */
export function filterValidOptionIds(
  item: MenuItem,
  optionIds: readonly string[],
  date: string,
): string[] {
  return item.optionGroups.flatMap(({ options, maxSelections }) =>
    options
      .filter((option) => optionIds.includes(option.id) && isAvailableOn(option, date))
      .slice(0, maxSelections)
      .map(({ id }) => id),
  );
}

export function summarizeAllergens(item: MenuItem, optionIds: readonly string[]): AllergenSummary {
  const sources = [
    { label: item.name, allergens: item.allergens },
    ...getSelectedOptions(item, optionIds),
  ];
  return {
    allergens: allergenSchema.options.filter((allergen) =>
      sources.some((source) => source.allergens?.includes(allergen)),
    ),
    undeclaredNames: sources
      .filter(({ allergens }) => allergens === null)
      .map(({ label }) => label),
  };
}
