import type { PayoutStatus } from '@/types/payout';

/** The sum is reserved, and the outcome is not known yet. */
export const OPEN_PAYOUT_STATUSES: PayoutStatus[] = [
  'requested',
  'approved',
  'unconfirmed',
  'sent',
  'unclaimed',
];

/** Entering one of these final statuses restores the credit. */
export const UNPAID_PAYOUT_STATUSES: PayoutStatus[] = [
  'cancelled',
  'rejected',
  'failed',
  'returned',
];

export type PayoutActor = 'customer' | 'admin' | 'server';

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
