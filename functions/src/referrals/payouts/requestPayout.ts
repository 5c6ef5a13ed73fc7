import type { Firestore } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { DAY_MS } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Wallet } from '@/types/credit';
import type { Payout } from '@/types/payout';

import type { Actor } from '../../core/authorization';
import { getCollection } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { writeCreditEntry } from '../../credit/ledger';
import { getPayouts } from '../collections';
import { computePayoutId } from '../documentIds';

const MAX_REQUESTS_PER_DAY = 10;

/** Every request writes the wallet, so the query needs no lock once the wallet is locked. */
async function requireRequestsBelowLimit(
  db: Firestore,
  userId: string,
  now: number,
): Promise<void> {
  const { size: requestCount } = await getPayouts(db)
    .where('userId', '==', userId)
    .where('createdAt', '>', now - DAY_MS)
    .orderBy('createdAt', 'desc')
    .limit(MAX_REQUESTS_PER_DAY)
    .get();
  if (requestCount >= MAX_REQUESTS_PER_DAY) {
    throw new RequestError('too_many_payout_requests', { maxCount: MAX_REQUESTS_PER_DAY });
  }
}

/** Reserves the sum by debiting the wallet, so that no order can spend it meanwhile. */
export function requestPayout(
  { db, now }: ServerContext,
  customer: Actor,
  request: CallableRequest<'requestPayout'>,
): Promise<CallableResponse<'requestPayout'>> {
  const { amountCents, receiverEmail } = request;
  const payoutReference = getPayouts(db).doc(computePayoutId(customer.id, request));
  const walletReference = getCollection<Wallet>(db, collectionPaths.wallets).doc(customer.id);

  return db.runTransaction(async (transaction) => {
    const existingPayout = (await transaction.get(payoutReference)).data();
    if (existingPayout) return { payout: existingPayout };

    const availableCents = (await transaction.get(walletReference)).data()?.availableCents ?? 0;
    if (amountCents > availableCents) {
      throw new RequestError('payout_above_balance', { field: 'amountCents', availableCents });
    }

    const createdAt = now();
    await requireRequestsBelowLimit(db, customer.id, createdAt);

    const payout: Payout = {
      id: payoutReference.id,
      userId: customer.id,
      userName: customer.displayName,
      receiverEmail,
      amountCents,
      status: 'requested',
      timeline: [{ status: 'requested', createdAt }],
      batchId: null,
      unresolvedRequestCount: 0,
      issue: null,
      nextCheckAt: null,
      createdAt,
      updatedAt: createdAt,
    };
    transaction.create(payoutReference, payout);
    writeCreditEntry(db, transaction, customer.id, {
      kind: 'payout',
      sourceId: payout.id,
      amountCents: -amountCents,
      cafeName: null,
      createdAt,
    });
    return { payout };
  });
}
