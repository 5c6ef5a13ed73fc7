import type { Order, OrderLine } from '@/types/order';
import type { Discount } from '@/types/promotion';

import { sumBy } from './arrays';

export type OrderTotals = Pick<Order, 'subtotalCents' | 'discountCents' | 'totalCents'>;

/** Returns the price of one unit, including its options. */
export function getUnitTotalCents(line: Pick<OrderLine, 'unitPriceCents' | 'options'>): number {
  return line.unitPriceCents + sumBy(line.options, (option) => option.priceDeltaCents);
}

export function getLineTotalCents(line: OrderLine): number {
  return getUnitTotalCents(line) * line.quantity;
}

export function getSubtotalCents(lines: readonly OrderLine[]): number {
  return sumBy(lines, getLineTotalCents);
}

export function discountCents(subtotalCents: number, { kind, value }: Discount): number {
  const uncappedCents = kind === 'percent' ? Math.round((subtotalCents * value) / 100) : value;
  return Math.min(uncappedCents, subtotalCents);
}

export function calculateTotals(
  lines: readonly OrderLine[],
  discount: Discount | null,
): OrderTotals {
  const subtotalCents = getSubtotalCents(lines);
  const savedCents = discount ? discountCents(subtotalCents, discount) : 0;
  return { subtotalCents, discountCents: savedCents, totalCents: subtotalCents - savedCents };
}

/** Returns the part of the total that referral credit does not cover. */
export function getPayPalCents(order: Pick<Order, 'totalCents' | 'creditCents'>): number {
  return order.totalCents - order.creditCents;
}
