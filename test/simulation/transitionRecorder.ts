import { type DocumentReference, type Firestore, Transaction } from 'firebase-admin/firestore';

import { groupBy } from '@/lib/arrays';
import type { Order } from '@/types/order';

/** Stated here independently of the server's transition table. */
const LEGAL_HISTORY =
  /^pending_payment( cancelled| paid( preparing( ready( collected)?)?)?( refunded)?)?$/;

/** One write can pass through several states, as "Ready and hand over" does; each gets its time. */
function describeHistory(versions: Order[]): string {
  const statuses = ['pending_payment'];
  for (const { status, statusTimes } of versions) {
    statuses.push(...Object.keys(statusTimes).filter((name) => !statuses.includes(name)));
    if (status !== statuses.at(-1)) statuses.push(status);
  }
  return statuses.join(' ');
}

/** Records every committed version of every order. Returns a function that checks the histories. */
export function recordTransitions(db: Firestore) {
  const versions: Order[] = [];
  const runTransaction = db.runTransaction.bind(db);

  db.runTransaction = async (updateFunction, options) => {
    let writtenOrders: Order[] = [];
    const result = await runTransaction((transaction) => {
      writtenOrders = [];
      transaction.set = (reference: DocumentReference, ...parameters: unknown[]) => {
        if (reference.parent.id === 'orders') writtenOrders.push(parameters[0] as Order);
        return Reflect.apply(Transaction.prototype.set, transaction, [reference, ...parameters]);
      };
      return updateFunction(transaction);
    }, options);
    versions.push(...writtenOrders);
    return result;
  };

  return function findIllegalHistories(): string[] {
    versions.sort((left, right) => left.revision - right.revision);
    return [...groupBy(versions, ({ id }) => id).values()]
      .map(describeHistory)
      .filter((history) => !LEGAL_HISTORY.test(history));
  };
}
