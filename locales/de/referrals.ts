import type { ReferralErrorReason } from '@/lib/api/reasons/referrals';

import type { referralTexts as englishTexts } from '../en/referrals';

export const referralTexts: typeof englishTexts = {};

export const referralErrors: Record<ReferralErrorReason, string> = {};
