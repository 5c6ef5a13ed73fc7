import type { Order, OrderLine } from '@/types/order';

/** Returns the line that represents an order in a card or review. */
export function getMainLine({ id, lines: [firstLine] }: Order): OrderLine {
  if (!firstLine) throw new Error(`Order has no lines: id=${id}`);
  return firstLine;
}
