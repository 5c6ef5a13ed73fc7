import type { Wallet } from './credit';
import type { Address } from './geo';

export type ReferralStatus = 'submitted' | 'contacted' | 'joined' | 'rejected';

/** The admin's lists: one per status, and `signed_up` for the leads that await confirmation. */
export const LEAD_QUEUES = ['submitted', 'contacted', 'signed_up', 'joined', 'rejected'] as const;
export type LeadQueue = (typeof LEAD_QUEUES)[number];

export const REJECTION_REASONS = [
  'not_interested',
  'no_response',
  'not_found',
  'not_suitable',
  'already_partner',
  'duplicate',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export interface ReferralEvent {
  status: ReferralStatus;
  /** Null unless `status` is `rejected`. */
  rejectionReason: RejectionReason | null;
  createdAt: number;
}

/** The fields that each referral copies from its lead. They identify no sender. */
export interface LeadProgress {
  status: ReferralStatus;
  /** Oldest first. */
  timeline: ReferralEvent[];
  /** The linked partner café. */
  cafeId: string | null;
  /** Increases with each change of the fields above. */
  revision: number;
  updatedAt: number;
}

/** One customer's recommendation of one café. */
export interface Referral extends LeadProgress {
  id: string;
  leadId: string;
  /** Both are null after the sender's account is deleted. */
  referrerId: string | null;
  referrerName: string | null;
  cafeName: string;
  city: string;
  note: string | null;
  /** The reward at submission for the earliest sender; 0 for each later sender. */
  rewardCents: number;
  invitationCode: string;
  createdAt: number;
}

/** All referrals of one café, merged. Its id is computed from the name and the city. */
export interface Lead extends LeadProgress {
  id: string;
  cafeName: string;
  city: string;
  cityId: string;
  region: string;
  firstReferralId: string;
  rewardCents: number;
  senderCount: number;
  /** The earliest contact note. */
  note: { referralId: string; text: string } | null;
  invitationCode: string;
  /** The cafés that entered `invitationCode` at sign-up. */
  invitedCafeIds: string[];
  /** True from such a sign-up until an admin sets `joined` or `rejected`. */
  awaitsConfirmation: boolean;
  /** True until every referral has the current `revision`. */
  hasStaleReferrals: boolean;
  createdAt: number;
}

/** Why a partner café cannot be linked to a lead. */
export type LinkConflict = 'cafe_predates_referral' | 'cafe_already_rewarded';

/** A partner café that may be the one that a lead names. */
export interface LeadMatch extends Address {
  cafeId: string;
  name: string;
  signedUpAt: number;
  usedInvitation: boolean;
  hasSameName: boolean;
  conflict: LinkConflict | null;
}

/** The document `settings/referrals`. */
export interface ReferralSettings {
  rewardCents: number;
}

export interface CreditSummary extends Wallet {
  /** The rewards of the open referrals. */
  pendingCents: number;
}
