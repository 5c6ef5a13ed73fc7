import type { TFunction } from 'i18next';

import { isEarliestReferral } from '@/lib/referrals/referralStates';
import type { Referral } from '@/types/referral';

import type { ServerContext } from '../core/context';
import { notifyUser } from '../core/notifyUser';

function getPushBody(referral: Referral, t: TFunction): string {
  const rejectionReason = referral.timeline.at(-1)?.rejectionReason;
  if (rejectionReason) return t(`referrals.rejectionReasons.${rejectionReason}`);
  if (referral.status !== 'joined') return t('referrals.push.inProgress');
  return isEarliestReferral(referral)
    ? t('referrals.push.rewarded', { rewardCents: referral.rewardCents })
    : t('referrals.push.canOrder');
}

export function notifySender(context: ServerContext, referral: Referral): Promise<void> {
  return notifyUser(context, referral.referrerId, (t) => ({
    push: {
      title: t(`referrals.push.titles.${referral.status}`, { cafeName: referral.cafeName }),
      body: getPushBody(referral, t),
      path: `/referral/${referral.id}`,
    },
  }));
}
