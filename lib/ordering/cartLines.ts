import type { LineSelection, OrderLine } from '@/types/order';

import { sumBy } from '../arrays';
import { MAX_LINE_QUANTITY, MAX_ORDER_LINES } from '../orderLimits';
import { getLineKey } from '../orderLines';

export type CartLimit = 'quantity' | 'lineCount';

export function countItems(lines: readonly LineSelection[]): number {
  return sumBy(lines, (line) => line.quantity);
}

/** Merges lines with the same item and options at the first one's index, with the last snapshot. */
export function mergeLines(lines: readonly OrderLine[]): OrderLine[] {
  const linesByKey = new Map<string, OrderLine>();
  for (const line of lines) {
    const lineKey = getLineKey(line);
    const quantity = (linesByKey.get(lineKey)?.quantity ?? 0) + line.quantity;
    linesByKey.set(lineKey, { ...line, quantity });
  }
  return [...linesByKey.values()].filter((line) => line.quantity > 0);
}

/** A `replacement` with quantity 0 removes the line. */
export function replaceLine(
  lines: readonly OrderLine[],
  lineKey: string,
  replacement: OrderLine,
): OrderLine[] {
  return mergeLines(lines.map((line) => (getLineKey(line) === lineKey ? replacement : line)));
}

/** Returns what remains of `lines` without the quantities in `removedLines`. */
export function subtractLines<Line extends LineSelection>(
  lines: readonly Line[],
  removedLines: readonly LineSelection[],
): Line[] {
  return lines
    .map((line) => {
      const matches = removedLines.filter((removed) => getLineKey(removed) === getLineKey(line));
      return { ...line, quantity: line.quantity - countItems(matches) };
    })
    .filter((line) => line.quantity > 0);
}

/** Compares items, options and quantities, in any order. */
export function areLinesEqual(
  left: readonly LineSelection[],
  right: readonly LineSelection[],
): boolean {
  return subtractLines(left, right).length === 0 && subtractLines(right, left).length === 0;
}

export function findExceededLimit(lines: readonly OrderLine[]): CartLimit | null {
  if (lines.some((line) => line.quantity > MAX_LINE_QUANTITY)) return 'quantity';
  return lines.length > MAX_ORDER_LINES ? 'lineCount' : null;
}
