import type { PayoutQueue, PayoutStatus } from '@/types/payout';

/** Entering one of these final statuses restores the credit. */
export const UNPAID_PAYOUT_STATUSES: PayoutStatus[] = [
  'cancelled',
  'rejected',
  'failed',
  'returned',
];

export const PAYOUT_QUEUE_STATUSES: Record<PayoutQueue, PayoutStatus[]> = {
  undecided: ['requested', 'unconfirmed'],
  sending: ['approved', 'sent', 'unclaimed'],
  finished: ['paid', ...UNPAID_PAYOUT_STATUSES],
};

/** The sum is reserved, and the outcome is not known yet. */
export const OPEN_PAYOUT_STATUSES: PayoutStatus[] = [
  ...PAYOUT_QUEUE_STATUSES.undecided,
  ...PAYOUT_QUEUE_STATUSES.sending,
];

type PayoutActor = 'customer' | 'admin' | 'server';

const TRANSITIONS: Record<PayoutActor, Partial<Record<PayoutStatus, PayoutStatus[]>>> = {
  customer: { requested: ['cancelled'] },
  admin: { requested: ['approved', 'rejected'], unconfirmed: ['paid', 'rejected'] },
  server: {
    approved: ['sent', 'failed', 'unconfirmed'],
    sent: ['unclaimed', 'paid', 'failed', 'returned'],
    unclaimed: ['paid', 'failed', 'returned'],
    paid: ['failed', 'returned'],
  },
};

export function canChangePayoutStatus(
  actor: PayoutActor,
  from: PayoutStatus,
  to: PayoutStatus,
): boolean {
  return TRANSITIONS[actor][from]?.includes(to) ?? false;
}
