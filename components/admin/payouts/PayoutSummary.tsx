import type { ReactNode } from 'react';

import { formatDate, formatTime } from '@/lib/dateFormat';
import { UNPAID_PAYOUT_STATUSES } from '@/lib/referrals/payoutStates';
import { useLocale } from '@/locales/useLocale';
import type { Payout } from '@/types/payout';

import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Timeline, type TimelineEntry } from '../../ui/Timeline';
import { PAYOUT_TONES } from '../../wallet/payoutTones';
import { LabeledValue } from '../LabeledValue';

export function PayoutSummary({ payout }: { payout: Payout }): ReactNode {
  const { t, language } = useLocale();
  const deletedText = t('adminArea.deletedAccount');
  const entries = payout.timeline.map(({ status, createdAt }): TimelineEntry => ({
    title: t(`payouts.statuses.${status}`),
    timeLabel: `${formatDate(createdAt, 'dayMonth', language)}, ${formatTime(createdAt)}`,
    tone: PAYOUT_TONES[status],
    icon: UNPAID_PAYOUT_STATUSES.includes(status) ? 'arrow-undo' : 'checkmark',
  }));
  return (
    <>
      {payout.status === 'unconfirmed' && (
        <Banner
          tone="pending"
          message={t('adminPayouts.unconfirmed')}
          detail={t('adminPayouts.unconfirmedDetail')}
        />
      )}
      {payout.issue !== null && (
        <Banner tone="danger" message={t('adminPayouts.issue', { issue: payout.issue })} />
      )}
      <Card>
        <LabeledValue
          label={t('adminPayouts.requestedBy')}
          value={payout.userName ?? deletedText}
        />
        <LabeledValue
          label={t('payouts.receiverEmail')}
          value={payout.receiverEmail ?? deletedText}
        />
        <LabeledValue label={t('adminPayouts.reference')} value={payout.id} />
      </Card>
      <Card>
        <Timeline entries={entries} />
      </Card>
    </>
  );
}
