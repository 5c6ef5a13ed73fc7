import type { OrderLine } from '@/types/order';

/** Returns the labels of the options that differ from the item's defaults. */
export function getCustomOptionLabels(line: OrderLine): string[] {
  return line.options.filter((option) => !option.isDefault).map((option) => option.label);
}

/** "Flat White, Oat milk" */
export function formatLineName(line: OrderLine): string {
  return [line.nameSnapshot, ...getCustomOptionLabels(line)].join(', ');
}
