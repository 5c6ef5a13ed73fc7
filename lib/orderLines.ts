import type { ItemOption, MenuItem, OptionGroup } from '@/types/menu';
import type { LineSelection, OrderLine } from '@/types/order';

import { isAvailableOn } from './menu';
import { getUnitTotalCents } from './pricing';

export type LineProblem =
  | { reason: 'item_not_found' }
  | { reason: 'item_sold_out' | 'option_not_found' | 'line_price_invalid'; itemName: string }
  | { reason: 'option_sold_out'; itemName: string; optionLabel: string }
  | { reason: 'option_count_invalid'; itemName: string; groupLabel: string };

type LineResult = { line: OrderLine; problem: null } | { line: null; problem: LineProblem };

/** Returns the selected options in menu order. */
export function getSelectedOptions(item: MenuItem, optionIds: readonly string[]): ItemOption[] {
  return item.optionGroups
    .flatMap((group) => group.options)
    .filter((option) => optionIds.includes(option.id));
}

/** Returns the first group with fewer selections than its minimum or more than its maximum. */
function findInvalidGroup(item: MenuItem, optionIds: readonly string[]): OptionGroup | undefined {
  return item.optionGroups.find((group) => {
    const selectedCount = group.options.filter(({ id }) => optionIds.includes(id)).length;
    return selectedCount < group.minSelections || selectedCount > group.maxSelections;
  });
}

/** Snapshots an item and its selected options without validating them. */
export function createOrderLine(
  item: MenuItem,
  optionIds: readonly string[],
  quantity: number,
): OrderLine {
  const options = getSelectedOptions(item, optionIds);
  // If options override the VAT rate differently, the highest applies.
  const [vatRate = item.vatRate] = options
    .flatMap((option) => option.vatRate ?? [])
    .sort((left, right) => right - left);
  return {
    itemId: item.id,
    nameSnapshot: item.name,
    illustration: item.illustration,
    unitPriceCents: item.priceCents,
    optionIds: options.map(({ id }) => id),
    options: options.map(({ label, priceDeltaCents, isDefault }) => ({
      label,
      priceDeltaCents,
      isDefault,
    })),
    vatRate,
    quantity,
  };
}

function findProblem(item: MenuItem, optionIds: string[], date: string): LineProblem | null {
  const itemName = item.name;
  if (!isAvailableOn(item, date)) return { reason: 'item_sold_out', itemName };

  const options = getSelectedOptions(item, optionIds);
  if (options.length !== optionIds.length) return { reason: 'option_not_found', itemName };

  const soldOutOption = options.find((option) => !isAvailableOn(option, date));
  if (soldOutOption) {
    return { reason: 'option_sold_out', itemName, optionLabel: soldOutOption.label };
  }
  const invalidGroup = findInvalidGroup(item, optionIds);
  if (invalidGroup) {
    return { reason: 'option_count_invalid', itemName, groupLabel: invalidGroup.label };
  }
  if (getUnitTotalCents({ unitPriceCents: item.priceCents, options }) < 0) {
    return { reason: 'line_price_invalid', itemName };
  }
  return null;
}

/** Validates a selection against the menu item on `date` and prices it. */
export function resolveOrderLine(
  item: MenuItem | null | undefined,
  { optionIds, quantity }: LineSelection,
  date: string,
): LineResult {
  if (!item || item.deleted) return { line: null, problem: { reason: 'item_not_found' } };
  const problem = findProblem(item, optionIds, date);
  if (problem) return { line: null, problem };
  return { line: createOrderLine(item, optionIds, quantity), problem: null };
}

/** Equal for lines with the same item and options, in any option order. */
export function getLineKey(line: Pick<OrderLine, 'itemId' | 'optionIds'>): string {
  return [line.itemId, ...[...line.optionIds].sort()].join('/');
}
