import type { CallableInput } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import { PAYOUT_QUEUE_STATUSES } from '@/lib/referrals/payoutStates';
import type { Payout, PayoutQueue } from '@/types/payout';

import { callFunction } from './firebase/callFunction';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

export function watchOwnPayouts(userId: string, maxCount: number): LiveQuery<Payout[]> {
  return watchDocuments({
    path: collectionPaths.payouts,
    where: [['userId', '==', userId]],
    orderBy: { createdAt: 'desc' },
    limit: maxCount,
  });
}

/** Open payouts come oldest first, and finished ones newest first. */
export function watchPayoutQueue(queue: PayoutQueue, maxCount: number): LiveQuery<Payout[]> {
  return watchDocuments({
    path: collectionPaths.payouts,
    where: [['status', 'in', PAYOUT_QUEUE_STATUSES[queue]]],
    orderBy: { updatedAt: queue === 'finished' ? 'desc' : 'asc' },
    limit: maxCount,
  });
}

export function watchPayout(payoutId: string): LiveQuery<Payout | null> {
  return watchDocument<Payout>(collectionPaths.payouts, payoutId);
}

export async function requestPayout(input: CallableInput<'requestPayout'>): Promise<Payout> {
  return (await callFunction('requestPayout', input)).payout;
}

export async function cancelPayout(payoutId: string): Promise<Payout> {
  return (await callFunction('cancelPayout', { payoutId })).payout;
}

export async function decidePayout(input: CallableInput<'decidePayout'>): Promise<Payout> {
  return (await callFunction('decidePayout', input)).payout;
}
