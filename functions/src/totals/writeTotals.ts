import {
  type DocumentData,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import {
  addCounters,
  type Counters,
  hasNonZeroCounter,
  negateCounters,
} from '@/lib/totals/counters';
import { getDailyContribution, getEarningsContribution } from '@/lib/totals/dailyTotals';
import { getMonthlyContribution } from '@/lib/totals/monthlyTotals';
import type { Order } from '@/types/order';

function toIncrements(counters: Counters): DocumentData {
  return Object.fromEntries(
    Object.entries(counters).map(([key, value]) => {
      if (typeof value === 'number') return [key, FieldValue.increment(value)];
      return [key, typeof value === 'string' ? value : toIncrements(value)];
    }),
  );
}

/** Returns what `order` adds to each totals document, by document path. */
export function getContributions(order: Order): Map<string, Counters> {
  const contributions = new Map<string, Counters>();
  const daily = getDailyContribution(order);
  if (daily) {
    contributions.set(`${collectionPaths.dailyTotals(order.cafeId)}/${daily.date}`, daily);
    const earnings = getEarningsContribution(daily);
    contributions.set(`${collectionPaths.settlements(order.cafeId)}/${earnings.month}`, earnings);
  }
  const monthly = getMonthlyContribution(order);
  if (monthly && order.customerId !== null) {
    contributions.set(
      `${collectionPaths.monthlyTotals(order.customerId)}/${monthly.month}`,
      monthly,
    );
  }
  return contributions;
}

/**
 * Applies the difference between two versions of an order to the customer's monthly totals and
 * the café's daily totals. It only increments, so concurrent orders do not conflict.
 */
export function writeTotals(
  db: Firestore,
  transaction: Transaction,
  before: Order,
  after: Order,
): void {
  const differences = getContributions(after);
  for (const [path, previous] of getContributions(before)) {
    differences.set(path, addCounters(negateCounters(previous), differences.get(path) ?? {}));
  }
  for (const [path, difference] of differences) {
    if (hasNonZeroCounter(difference)) {
      transaction.set(db.doc(path), toIncrements(difference), { merge: true });
    }
  }
}
