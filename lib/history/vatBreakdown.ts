import type { VatRate } from '@/types/menu';
import type { Order } from '@/types/order';

import { groupBy, sumBy } from '../arrays';
import { getSubtotalCents } from '../pricing';

export interface VatGroup {
  rate: VatRate;
  /** This rate's share of the order's discount. */
  discountCents: number;
  /** After the discount, including VAT. */
  grossCents: number;
  netCents: number;
  vatCents: number;
}

/**
 * Splits `totalCents` in proportion to `weights`. Rounding the running sum, not each share, makes
 * the shares add up exactly and keeps each within one cent of its proportion.
 */
function allocateCents(totalCents: number, weights: number[]): number[] {
  const totalWeight = sumBy(weights, (weight) => weight);
  let runningWeight = 0;
  let allocatedCents = 0;
  return weights.map((weight) => {
    if (weight === 0) return 0;
    runningWeight += weight;
    const shareCents = Math.round((totalCents * runningWeight) / totalWeight) - allocatedCents;
    allocatedCents += shareCents;
    return shareCents;
  });
}

/** Returns one group per VAT rate, highest rate first. Their gross amounts add up to the total. */
export function getVatBreakdown(order: Pick<Order, 'lines' | 'discountCents'>): VatGroup[] {
  const subtotals = [...groupBy(order.lines, (line) => line.vatRate)]
    .map(([rate, lines]) => ({ rate, subtotalCents: getSubtotalCents(lines) }))
    .sort((left, right) => right.rate - left.rate);
  const discounts = allocateCents(
    order.discountCents,
    subtotals.map(({ subtotalCents }) => subtotalCents),
  );
  return subtotals.map(({ rate, subtotalCents }, index) => {
    const discountCents = discounts[index] ?? 0;
    const grossCents = subtotalCents - discountCents;
    const vatCents = Math.round((grossCents * rate) / (100 + rate));
    return { rate, discountCents, grossCents, netCents: grossCents - vatCents, vatCents };
  });
}
