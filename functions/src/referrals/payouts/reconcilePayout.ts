import * as logger from 'firebase-functions/logger';

import { DAY_MS, MINUTE_MS } from '@/lib/berlinTime';
import { UNPAID_PAYOUT_STATUSES } from '@/lib/referrals/payoutStates';
import type { Payout, PayoutStatus } from '@/types/payout';

import type { ServerContext } from '../../core/context';
import { PayPalError, type PayPalPayoutStatus } from '../../paypal/gateway';
import { getPayouts } from '../collections';
import { recordStatus } from './recordOutcome';
import { sendPayout } from './sendPayout';

const PAYOUTS_PER_RUN = 20;
/** After this period only a webhook reports the reversal of a paid payout. */
const PAID_POLLING_PERIOD_MS = 30 * DAY_MS;

const STATUS_BY_PAYPAL_STATUS: Record<PayPalPayoutStatus, PayoutStatus> = {
  PENDING: 'sent',
  ONHOLD: 'sent',
  UNCLAIMED: 'unclaimed',
  SUCCESS: 'paid',
  FAILED: 'failed',
  BLOCKED: 'failed',
  RETURNED: 'returned',
  REFUNDED: 'returned',
  REVERSED: 'returned',
};

async function refreshStatus(
  context: ServerContext,
  payoutId: string,
  batchId: string,
): Promise<void> {
  const paypalStatus = await context.paypal.getPayoutStatus(batchId);
  const status = STATUS_BY_PAYPAL_STATUS[paypalStatus];
  const issue = UNPAID_PAYOUT_STATUSES.includes(status) ? paypalStatus : null;
  await recordStatus(context, payoutId, { status, issue });
}

/**
 * Sends an approved payout and records its state at PayPal. Idempotent; an unknown `payoutId` is
 * ignored. If PayPal gives no answer, the payout stays scheduled for the job.
 */
export async function reconcilePayout(context: ServerContext, payoutId: string): Promise<void> {
  const reference = getPayouts(context.db).doc(payoutId);
  try {
    let payout = (await reference.get()).data();
    if (payout?.status === 'approved') {
      await sendPayout(context, payout);
      payout = (await reference.get()).data();
    }
    if (payout?.batchId) await refreshStatus(context, payoutId, payout.batchId);
  } catch (error) {
    if (!(error instanceof PayPalError)) throw error;
    logger.warn(`Payout reconciliation postponed: payoutId=${payoutId} cause=${error.message}`);
  }
}

/** The interval doubles from one minute to one day while the status stays the same. */
function getNextCheckAt({ status, updatedAt }: Payout, now: number): number | null {
  const statusAgeMs = now - updatedAt;
  if (status === 'paid' && statusAgeMs > PAID_POLLING_PERIOD_MS) return null;
  return now + Math.min(Math.max(statusAgeMs, MINUTE_MS), DAY_MS);
}

function scheduleNextCheck({ db, now }: ServerContext, payoutId: string): Promise<void> {
  const reference = getPayouts(db).doc(payoutId);
  return db.runTransaction(async (transaction) => {
    const payout = (await transaction.get(reference)).data();
    if (!payout || payout.nextCheckAt === null) return;
    transaction.update(reference, { nextCheckAt: getNextCheckAt(payout, now()) });
  });
}

export async function reconcileDuePayouts(context: ServerContext): Promise<void> {
  const { docs } = await getPayouts(context.db)
    .where('nextCheckAt', '<=', context.now())
    .limit(PAYOUTS_PER_RUN)
    .get();
  await Promise.all(
    docs.map(async ({ id }) => {
      await scheduleNextCheck(context, id);
      await reconcilePayout(context, id);
    }),
  );
}
