import type { TFunction } from 'i18next';

import { isEarliestReferral, isReferralOpen } from '@/lib/referrals/referralStates';
import type { Tone } from '@/theme/colors';
import type { Referral } from '@/types/referral';

export function getRewardBadge(referral: Referral, t: TFunction): { label: string; tone: Tone } {
  const { status, rewardCents } = referral;
  if (isReferralOpen(referral)) {
    return isEarliestReferral(referral)
      ? { label: t('referrals.reward.pending', { rewardCents }), tone: 'pending' }
      : { label: t('referrals.reward.following'), tone: 'muted' };
  }
  return status === 'joined' && isEarliestReferral(referral)
    ? { label: t('referrals.reward.earned', { rewardCents }), tone: 'success' }
    : { label: t('referrals.reward.none'), tone: 'muted' };
}
