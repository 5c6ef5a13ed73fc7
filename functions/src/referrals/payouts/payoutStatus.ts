import type { Transaction } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@/lib/berlinTime';
import { UNPAID_PAYOUT_STATUSES } from '@/lib/referrals/payoutStates';
import type { Payout, PayoutStatus } from '@/types/payout';

import type { ServerContext } from '../../core/context';
import { notifyUser } from '../../core/notifyUser';
import { writeCreditEntry } from '../../credit/ledger';
import { getPayouts } from '../collections';

/** PayPal can still change these, including a payout that it has reported as paid. */
const POLLED_STATUSES: PayoutStatus[] = ['approved', 'sent', 'unclaimed', 'paid'];
const NOTIFIED_STATUSES: PayoutStatus[] = ['unclaimed', 'paid', 'rejected', 'failed', 'returned'];

export type PayoutChange = Pick<Payout, 'status'> & Partial<Pick<Payout, 'batchId' | 'issue'>>;

/** The only writer of a payout's status. The caller has checked `canChangePayoutStatus`. */
export function writePayoutStatus(
  { db, now }: ServerContext,
  transaction: Transaction,
  payout: Payout,
  change: PayoutChange,
): Payout {
  const { status } = change;
  const createdAt = now();
  const changedPayout: Payout = {
    ...payout,
    ...change,
    timeline: [...payout.timeline, { status, createdAt }],
    unresolvedRequestCount: 0,
    nextCheckAt: POLLED_STATUSES.includes(status) ? createdAt + MINUTE_MS : null,
    updatedAt: createdAt,
  };
  transaction.set(getPayouts(db).doc(payout.id), changedPayout);
  if (UNPAID_PAYOUT_STATUSES.includes(status) && payout.userId !== null) {
    writeCreditEntry(db, transaction, payout.userId, {
      kind: 'payout_return',
      sourceId: payout.id,
      amountCents: payout.amountCents,
      cafeName: null,
      createdAt,
    });
  }
  return changedPayout;
}

export async function notifyPayoutStatus(context: ServerContext, payout: Payout): Promise<void> {
  const { status, amountCents } = payout;
  if (!NOTIFIED_STATUSES.includes(status)) return;
  await notifyUser(context, payout.userId, (t) => ({
    push: {
      title: t('payouts.pushTitle', { amountCents, status: t(`payouts.statuses.${status}`) }),
      body: t(`payouts.explanations.${status}`),
      path: '/wallet/payout',
    },
  }));
}
