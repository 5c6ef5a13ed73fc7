import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import type { CreditEntry, Wallet } from '@/types/credit';

import { getCollection } from '../core/collections';

/** Locks the wallet for the transaction. Call it before writing a negative entry. */
export async function requireCredit(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  amountCents: number,
): Promise<void> {
  const walletReference = getCollection<Wallet>(db, collectionPaths.wallets).doc(userId);
  const availableCents = (await transaction.get(walletReference)).data()?.availableCents ?? 0;
  if (availableCents < amountCents) {
    throw new RequestError('credit_insufficient', { availableCents });
  }
}

/**
 * Appends a ledger entry and updates the wallet. The entry's id is computed from its kind and
 * source, so a transaction that repeats a movement fails instead of applying it twice.
 */
export function writeCreditEntry(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  entry: Omit<CreditEntry, 'id'>,
): void {
  const id = `${entry.kind}_${entry.sourceId}`;
  const entries = getCollection<CreditEntry>(db, collectionPaths.creditEntries(userId));
  transaction.create(entries.doc(id), { ...entry, id });
  transaction.set(
    getCollection<Wallet>(db, collectionPaths.wallets).doc(userId),
    {
      availableCents: FieldValue.increment(entry.amountCents),
      earnedCents: FieldValue.increment(entry.kind === 'reward' ? entry.amountCents : 0),
    },
    { merge: true },
  );
}
