import type { Availability, ItemOption, MenuItem } from '@/types/menu';

import { normalizeText } from '../text';
import type { ItemChange } from './itemChanges';

export const AVAILABILITY_STATUSES = ['available', 'soldOutToday', 'off'] as const;
export type AvailabilityStatus = (typeof AVAILABILITY_STATUSES)[number];

/** All options of a menu that have the same label, such as oat milk in every drink. */
export interface SharedOption {
  key: string;
  label: string;
  groupLabel: string;
  /** One entry for each occurrence. */
  statuses: AvailabilityStatus[];
}

export function getAvailabilityStatus(entry: Availability, today: string): AvailabilityStatus {
  if (!entry.available) return 'off';
  return entry.soldOutOn === today ? 'soldOutToday' : 'available';
}

export function toAvailability(status: AvailabilityStatus, today: string): Availability {
  return { available: status !== 'off', soldOutOn: status === 'soldOutToday' ? today : null };
}

/** Ignores case, spacing and punctuation, unless the label has nothing else. */
export function getLabelKey({ label }: Pick<ItemOption, 'label'>): string {
  return normalizeText(label) || label;
}

export function getSharedOptions(menu: readonly MenuItem[], today: string): SharedOption[] {
  const sharedOptions = new Map<string, SharedOption>();
  for (const group of menu.flatMap((item) => item.optionGroups)) {
    for (const option of group.options) {
      const key = getLabelKey(option);
      const sharedOption = sharedOptions.get(key) ?? {
        key,
        label: option.label,
        groupLabel: group.label,
        statuses: [],
      };
      sharedOption.statuses.push(getAvailabilityStatus(option, today));
      sharedOptions.set(key, sharedOption);
    }
  }
  return [...sharedOptions.values()];
}

/** Returns a change for each item that has an option with `key`. */
export function setSharedOptionAvailability(
  menu: readonly MenuItem[],
  key: string,
  availability: Availability,
): ItemChange[] {
  const hasKey = (option: ItemOption): boolean => getLabelKey(option) === key;
  return menu
    .filter((item) => item.optionGroups.some((group) => group.options.some(hasKey)))
    .map(({ id, optionGroups }) => ({
      id,
      optionGroups: optionGroups.map((group) => ({
        ...group,
        options: group.options.map((option) =>
          hasKey(option) ? { ...option, ...availability } : option,
        ),
      })),
    }));
}
