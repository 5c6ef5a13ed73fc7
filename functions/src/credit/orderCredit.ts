import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Order } from '@/types/order';

import { writeCreditEntry } from './ledger';

/** Spends or returns the order's credit. A deleted customer has no wallet to return it to. */
export function writeOrderCredit(
  db: Firestore,
  transaction: Transaction,
  order: Order,
  kind: 'order' | 'order_return',
  now: number,
): void {
  if (order.creditCents === 0 || order.customerId === null) return;
  writeCreditEntry(db, transaction, order.customerId, {
    kind,
    sourceId: order.id,
    amountCents: kind === 'order' ? -order.creditCents : order.creditCents,
    cafeName: order.cafe.name,
    createdAt: now,
  });
}
