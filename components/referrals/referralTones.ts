import type { Tone } from '@/theme/colors';
import type { ReferralStatus } from '@/types/referral';

export const REFERRAL_TONES: Record<ReferralStatus, Tone> = {
  submitted: 'accent',
  contacted: 'accent',
  joined: 'success',
  rejected: 'danger',
};
