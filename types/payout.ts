export type PayoutStatus =
  | 'requested'
  /** An admin approved it, and PayPal has not accepted it yet. */
  | 'approved'
  /** PayPal never confirmed whether it accepted the payout, so an admin must look it up. */
  | 'unconfirmed'
  | 'sent'
  /** No PayPal account has the address yet. PayPal returns the money after 30 days. */
  | 'unclaimed'
  | 'paid'
  | 'cancelled'
  | 'rejected'
  | 'failed'
  | 'returned';

/** The admin's lists. */
export const PAYOUT_QUEUES = ['undecided', 'sending', 'finished'] as const;
export type PayoutQueue = (typeof PAYOUT_QUEUES)[number];

export const PAYOUT_DECISIONS = ['approved', 'paid', 'rejected'] as const;
export type PayoutDecision = (typeof PAYOUT_DECISIONS)[number];

export interface Payout {
  id: string;
  /** These three are null after the user's account is deleted. */
  userId: string | null;
  userName: string | null;
  receiverEmail: string | null;
  amountCents: number;
  status: PayoutStatus;
  /** Oldest first. */
  timeline: { status: PayoutStatus; createdAt: number }[];
  /** PayPal's `payout_batch_id`. */
  batchId: string | null;
  /** The requests to PayPal that are in flight or ended with an unknown outcome. */
  unresolvedRequestCount: number;
  /** PayPal's code for its latest refusal or failure. */
  issue: string | null;
  /** When the job next reconciles the payout; null if it does not. */
  nextCheckAt: number | null;
  createdAt: number;
  /** The time of the latest status change. */
  updatedAt: number;
}
