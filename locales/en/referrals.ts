import type { ReferralErrorReason } from '@/lib/api/reasons/referrals';

export const referralTexts = {};

export const referralErrors: Record<ReferralErrorReason, string> = {};
