import { MAX_OPTION_GROUPS, type MenuItem, type OptionGroup } from '@/types/menu';

import { sumBy } from '../arrays';
import { toggleValue } from '../toggleValue';
import { getLabelKey } from './availability';
import type { ItemChange } from './itemChanges';

type CopyEffect = 'adds' | 'replaces' | 'tooManyGroups' | 'priceTooLow';

/** Returns the price of the cheapest valid selection. */
export function getMinPriceCents(item: Pick<MenuItem, 'priceCents' | 'optionGroups'>): number {
  const deltas = item.optionGroups.flatMap(({ options, minSelections, maxSelections }) =>
    options
      .map(({ priceDeltaCents }) => priceDeltaCents)
      .sort((left, right) => left - right)
      .slice(0, maxSelections)
      .filter((delta, index) => index < minSelections || delta < 0),
  );
  return item.priceCents + sumBy(deltas, (delta) => delta);
}

/**
 * Copies `source` with new ids. Options that `replacedGroup` has under the same label keep their
 * ids, so that carts and reorders still resolve them.
 */
export function cloneGroup(
  source: OptionGroup,
  generateId: () => string,
  replacedGroup?: OptionGroup,
): OptionGroup {
  const existingIds = new Map(
    replacedGroup?.options.map((option) => [getLabelKey(option), option.id]),
  );
  return {
    ...source,
    id: replacedGroup?.id ?? generateId(),
    options: source.options.map((option) => ({
      ...option,
      id: existingIds.get(getLabelKey(option)) ?? generateId(),
    })),
  };
}

function findGroupByLabel(item: MenuItem, source: OptionGroup): OptionGroup | undefined {
  return item.optionGroups.find((group) => getLabelKey(group) === getLabelKey(source));
}

export function getCopyEffect(source: OptionGroup, target: MenuItem): CopyEffect {
  const replacedGroup = findGroupByLabel(target, source);
  const optionGroups = [...target.optionGroups.filter((group) => group !== replacedGroup), source];
  if (optionGroups.length > MAX_OPTION_GROUPS) return 'tooManyGroups';
  if (getMinPriceCents({ ...target, optionGroups }) < 0) return 'priceTooLow';
  return replacedGroup ? 'replaces' : 'adds';
}

/** The copy takes the position of the target's group with the same label, or goes last. */
export function copyGroup(
  source: OptionGroup,
  target: MenuItem,
  generateId: () => string,
): ItemChange {
  const replacedGroup = findGroupByLabel(target, source);
  const copy = cloneGroup(source, generateId, replacedGroup);
  return {
    id: target.id,
    optionGroups: replacedGroup
      ? target.optionGroups.map((group) => (group === replacedGroup ? copy : group))
      : [...target.optionGroups, copy],
  };
}

/** Returns each option's new `isDefault`. Beyond `maxSelections`, other defaults are cleared. */
export function toggleDefault(
  { options, maxSelections }: { options: { isDefault: boolean }[]; maxSelections: number },
  toggledIndex: number,
): boolean[] {
  const defaultIndexes = options.flatMap(({ isDefault }, index) => (isDefault ? [index] : []));
  const nextIndexes = toggleValue(defaultIndexes, toggledIndex).slice(-maxSelections);
  return options.map((_, index) => nextIndexes.includes(index));
}
