import type { MenuItem } from '@/types/menu';
import type { OrderLine } from '@/types/order';

import { isAvailableOn } from '../menu';
import { mergeLines } from '../ordering/cartLines';
import { MAX_LINE_QUANTITY } from '../orderLimits';
import { getSelectedOptions, resolveOrderLine } from '../orderLines';
import { getUnitTotalCents } from '../pricing';

type LineChange =
  // The line is left out.
  | { kind: 'item_deleted' | 'item_sold_out' | 'options_changed' }
  | { kind: 'required_option_unavailable'; optionLabels: string }
  // The line is kept.
  | { kind: 'option_omitted'; optionLabels: string }
  | { kind: 'renamed'; previousName: string; currentName: string }
  | { kind: 'repriced'; previousCents: number; currentCents: number };

export type ReorderChange = LineChange & { previousLine: OrderLine; isLineKept: boolean };

export interface ReorderPlan {
  /** The lines that can be ordered today, at today's prices. */
  lines: OrderLine[];
  changes: ReorderChange[];
}

interface RebuiltLine {
  line: OrderLine | null;
  changes: LineChange[];
}

/** Ids survive an edit, so the option that was "Oat milk" can now be "Soy milk". */
function findRenames(previous: OrderLine, current: OrderLine): LineChange[] {
  const optionNames = current.options.map(({ label }, index) => {
    const previousIndex = previous.optionIds.findIndex((id) => id === current.optionIds[index]);
    return { previousName: previous.options[previousIndex]?.label ?? label, currentName: label };
  });
  return [
    { previousName: previous.nameSnapshot, currentName: current.nameSnapshot },
    ...optionNames,
  ]
    .filter(({ previousName, currentName }) => previousName !== currentName)
    .map((names) => ({ kind: 'renamed', ...names }));
}

/** An unavailable option is omitted if the item allows that. It is never replaced by another. */
function rebuildLine(previous: OrderLine, item: MenuItem | undefined, date: string): RebuiltLine {
  if (!item || item.deleted) return { line: null, changes: [{ kind: 'item_deleted' }] };
  if (!isAvailableOn(item, date)) return { line: null, changes: [{ kind: 'item_sold_out' }] };

  const optionIds = getSelectedOptions(item, previous.optionIds)
    .filter((option) => isAvailableOn(option, date))
    .map((option) => option.id);
  const optionLabels = previous.optionIds
    .flatMap((id, index) => (optionIds.includes(id) ? [] : previous.options[index]?.label))
    .join(', ');
  const hasUnavailableOption = optionIds.length < previous.optionIds.length;

  const { line } = resolveOrderLine(item, { ...previous, optionIds }, date);
  if (!line && hasUnavailableOption) {
    return { line, changes: [{ kind: 'required_option_unavailable', optionLabels }] };
  }
  if (!line) return { line, changes: [{ kind: 'options_changed' }] };

  const changes = findRenames(previous, line);
  if (hasUnavailableOption) changes.push({ kind: 'option_omitted', optionLabels });
  const previousCents = getUnitTotalCents(previous);
  const currentCents = getUnitTotalCents(line);
  if (previousCents !== currentCents)
    changes.push({ kind: 'repriced', previousCents, currentCents });
  return { line, changes };
}

/** Rebuilds an order's lines from the menu on `date` and lists every difference. */
export function planReorder(
  previousLines: readonly OrderLine[],
  menu: readonly MenuItem[],
  date: string,
): ReorderPlan {
  const lines: OrderLine[] = [];
  const changes: ReorderChange[] = [];
  for (const previousLine of previousLines) {
    const item = menu.find(({ id }) => id === previousLine.itemId);
    const rebuilt = rebuildLine(previousLine, item, date);
    if (rebuilt.line) lines.push(rebuilt.line);
    const isLineKept = rebuilt.line !== null;
    changes.push(...rebuilt.changes.map((change) => ({ ...change, previousLine, isLineKept })));
  }
  // Omitting an option can make two lines equal.
  const mergedLines = mergeLines(lines).map((line) => ({
    ...line,
    quantity: Math.min(line.quantity, MAX_LINE_QUANTITY),
  }));
  return { lines: mergedLines, changes };
}
