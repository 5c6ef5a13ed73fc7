import type { MenuItem } from '@/types/menu';
import type { OrderLine } from '@/types/order';

import { type LineProblem, resolveOrderLine } from '../orderLines';
import { getUnitTotalCents } from '../pricing';

/** A cart line compared with the current menu. */
export interface CheckoutLine {
  /** At today's price, or the cart's snapshot if there is a `problem`. */
  line: OrderLine;
  /** Undefined if the item is no longer on the menu. */
  item: MenuItem | undefined;
  problem: LineProblem | null;
  /** The unit price that the customer saw when adding the line, if it has changed since. */
  previousUnitCents: number | null;
}

export function createCheckoutLines(
  cartLines: readonly OrderLine[],
  menu: readonly MenuItem[],
  date: string,
): CheckoutLine[] {
  return cartLines.map((cartLine) => {
    const item = menu.find(({ id }) => id === cartLine.itemId);
    const result = resolveOrderLine(item, cartLine, date);
    const line = result.line ?? cartLine;
    const cartUnitCents = getUnitTotalCents(cartLine);
    const previousUnitCents = cartUnitCents === getUnitTotalCents(line) ? null : cartUnitCents;
    return { line, item, problem: result.problem, previousUnitCents };
  });
}
