import type { Referral, ReferralStatus } from '@/types/referral';

import { sumBy } from '../arrays';

export const MAX_OPEN_REFERRALS = 10;

export const OPEN_REFERRAL_STATUSES: ReferralStatus[] = ['submitted', 'contacted'];

const TRANSITIONS: Record<ReferralStatus, ReferralStatus[]> = {
  submitted: ['contacted', 'joined', 'rejected'],
  contacted: ['joined', 'rejected'],
  joined: [],
  rejected: ['submitted'],
};

export function canChangeLeadStatus(from: ReferralStatus, to: ReferralStatus): boolean {
  return TRANSITIONS[from].includes(to);
}

export function isReferralOpen({ status }: Pick<Referral, 'status'>): boolean {
  return OPEN_REFERRAL_STATUSES.includes(status);
}

export function isEarliestReferral({ rewardCents }: Pick<Referral, 'rewardCents'>): boolean {
  return rewardCents > 0;
}

export function sumPendingRewards(referrals: Referral[]): number {
  return sumBy(referrals.filter(isReferralOpen), ({ rewardCents }) => rewardCents);
}
