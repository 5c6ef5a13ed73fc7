import type { ReferralSettings } from '@/types/referral';

export const REFERRAL_SETTINGS_ID = 'referrals';

export const DEFAULT_REFERRAL_SETTINGS: ReferralSettings = { rewardCents: 1000 };
