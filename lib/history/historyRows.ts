import type { Order } from '@/types/order';
import type { MonthlyTotals } from '@/types/spending';

import { groupBy } from '../arrays';

export type HistoryRow =
  | { type: 'month'; key: string; month: string; totals: MonthlyTotals | undefined }
  | { type: 'order'; key: string; order: Order };

/** Returns the Berlin month of the pickup. */
export function getOrderMonth(order: Order): string {
  return order.pickupDate.slice(0, 7);
}

/** Flattens `orders` into list rows, with a heading before each month. */
export function createHistoryRows(
  orders: readonly Order[],
  monthlyTotals: readonly MonthlyTotals[],
): HistoryRow[] {
  return [...groupBy(orders, getOrderMonth)].flatMap(([month, monthOrders]): HistoryRow[] => [
    {
      type: 'month',
      key: month,
      month,
      totals: monthlyTotals.find((totals) => totals.month === month),
    },
    ...monthOrders.map((order): HistoryRow => ({ type: 'order', key: order.id, order })),
  ]);
}
