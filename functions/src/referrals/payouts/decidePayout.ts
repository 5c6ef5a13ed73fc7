import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { canChangePayoutStatus } from '@/lib/referrals/payoutStates';

import { writeAuditEntry } from '../../core/audit';
import { type Actor, requireOtherRecipient } from '../../core/authorization';
import type { ServerContext } from '../../core/context';
import { getPayouts } from '../collections';
import { notifyPayoutStatus, writePayoutStatus } from './payoutStatus';
import { reconcilePayout } from './reconcilePayout';

/** A repeated decision changes nothing. An approval is sent to PayPal at once. */
export async function decidePayout(
  context: ServerContext,
  admin: Actor,
  { payoutId, status }: CallableRequest<'decidePayout'>,
): Promise<CallableResponse<'decidePayout'>> {
  const reference = getPayouts(context.db).doc(payoutId);
  const { payout, isRepeated } = await context.db.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (!current) throw new RequestError('payout_not_found');
    requireOtherRecipient(admin, current.userId);
    if (current.timeline.some((event) => event.status === status)) {
      return { payout: current, isRepeated: true };
    }
    if (!canChangePayoutStatus('admin', current.status, status)) {
      throw new RequestError('payout_state_changed');
    }
    writeAuditEntry(context, transaction, admin, {
      recordPath: reference.path,
      action: status === 'rejected' ? 'payout_rejected' : 'payout_approved',
      detail: String(current.amountCents),
    });
    return {
      payout: writePayoutStatus(context, transaction, current, { status }),
      isRepeated: false,
    };
  });
  if (isRepeated) return { payout };

  await notifyPayoutStatus(context, payout);
  await reconcilePayout(context, payoutId);
  return { payout: (await reference.get()).data() ?? payout };
}
