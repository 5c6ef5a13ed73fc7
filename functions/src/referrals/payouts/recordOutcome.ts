import { canChangePayoutStatus } from '@/lib/referrals/payoutStates';

import type { ServerContext } from '../../core/context';
import { getPayouts } from '../collections';
import { notifyPayoutStatus, type PayoutChange, writePayoutStatus } from './payoutStatus';

/** Ignores a `change` that is outdated or that a concurrent run has already recorded. */
export async function recordStatus(
  context: ServerContext,
  payoutId: string,
  change: PayoutChange,
): Promise<void> {
  const changedPayout = await context.db.runTransaction(async (transaction) => {
    const payout = (await transaction.get(getPayouts(context.db).doc(payoutId))).data();
    if (!payout || !canChangePayoutStatus('server', payout.status, change.status)) return null;
    return writePayoutStatus(context, transaction, payout, change);
  });
  if (changedPayout) await notifyPayoutStatus(context, changedPayout);
}

/**
 * A refusal resolves one request only. The payout fails, and its credit is restored, once no
 * other request can have created a batch.
 */
export async function recordRefusal(
  context: ServerContext,
  payoutId: string,
  issue: string,
): Promise<void> {
  const reference = getPayouts(context.db).doc(payoutId);
  const failedPayout = await context.db.runTransaction(async (transaction) => {
    const payout = (await transaction.get(reference)).data();
    if (payout?.status !== 'approved') return null;
    const unresolvedRequestCount = payout.unresolvedRequestCount - 1;
    if (unresolvedRequestCount === 0) {
      return writePayoutStatus(context, transaction, payout, { status: 'failed', issue });
    }
    transaction.update(reference, { unresolvedRequestCount, issue });
    return null;
  });
  if (failedPayout) await notifyPayoutStatus(context, failedPayout);
}
