import type { Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@/lib/berlinTime';
import { i18n } from '@/locales/i18n';
import type { Payout } from '@/types/payout';

import { getUsers } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { getPayouts } from '../collections';
import { recordRefusal, recordStatus } from './recordOutcome';

/** PayPal deduplicates a payout id for 30 days; a request after that could pay twice. */
const RETRY_PERIOD_MS = 7 * DAY_MS;

/** Counts the request before it is sent. Returns false if the payout must no longer be sent. */
function registerRequest(db: Firestore, payoutId: string): Promise<boolean> {
  const reference = getPayouts(db).doc(payoutId);
  return db.runTransaction(async (transaction) => {
    const payout = (await transaction.get(reference)).data();
    if (payout?.status !== 'approved') return false;
    transaction.update(reference, { unresolvedRequestCount: payout.unresolvedRequestCount + 1 });
    return true;
  });
}

/** Asks PayPal to send an approved payout. Rejects with `PayPalError` if the outcome is unknown. */
export async function sendPayout(context: ServerContext, payout: Payout): Promise<void> {
  const { id: payoutId, userId, receiverEmail, amountCents } = payout;
  const isRetryPeriodOver = context.now() - payout.updatedAt > RETRY_PERIOD_MS;
  if (isRetryPeriodOver || userId === null || receiverEmail === null) {
    await recordStatus(context, payoutId, { status: 'unconfirmed' });
    return;
  }

  const user = (await getUsers(context.db).doc(userId).get()).data();
  if (!(await registerRequest(context.db, payoutId))) return;
  const result = await context.paypal.createPayout({
    payoutId,
    receiverEmail,
    amountCents,
    emailSubject: i18n.t('payouts.emailSubject', { lng: user?.language }),
  });
  if (result.status === 'accepted') {
    await recordStatus(context, payoutId, { status: 'sent', batchId: result.batchId, issue: null });
  } else {
    await recordRefusal(context, payoutId, result.issue);
  }
}
