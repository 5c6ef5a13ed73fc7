import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { canChangePayoutStatus } from '@/lib/referrals/payoutStates';

import type { Actor } from '../../core/authorization';
import type { ServerContext } from '../../core/context';
import { getPayouts } from '../collections';
import { writePayoutStatus } from './payoutStatus';

export function cancelPayout(
  context: ServerContext,
  customer: Actor,
  { payoutId }: CallableRequest<'cancelPayout'>,
): Promise<CallableResponse<'cancelPayout'>> {
  return context.db.runTransaction(async (transaction) => {
    const payout = (await transaction.get(getPayouts(context.db).doc(payoutId))).data();
    if (payout?.userId !== customer.id) throw new RequestError('payout_not_found');
    if (payout.status === 'cancelled') return { payout };
    if (!canChangePayoutStatus('customer', payout.status, 'cancelled')) {
      throw new RequestError('payout_state_changed');
    }
    return { payout: writePayoutStatus(context, transaction, payout, { status: 'cancelled' }) };
  });
}
