import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import type { LeadProgress, ReferralEvent, ReferralStatus } from '@/types/referral';

import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { REFERRAL_TONES } from './referralTones';

const UPCOMING_STATUSES: Record<ReferralStatus, ReferralStatus[]> = {
  submitted: ['contacted', 'joined'],
  contacted: ['joined'],
  joined: [],
  rejected: [],
};

export function ReferralTimeline({ progress }: { progress: LeadProgress }): ReactNode {
  const { t, language } = useLocale();

  const toEntry = (event: ReferralEvent, index: number): TimelineEntry => {
    const { status, rejectionReason, createdAt } = event;
    const isReopening = status === 'submitted' && index > 0;
    return {
      title: isReopening ? t('referrals.reopened') : t(`referrals.statuses.${status}`),
      timeLabel: formatDate(createdAt, 'full', language),
      detail: rejectionReason ? t(`referrals.rejectionReasons.${rejectionReason}`) : undefined,
      tone: REFERRAL_TONES[status],
      icon: status === 'rejected' ? 'close' : 'checkmark',
    };
  };
  const upcomingEntries = UPCOMING_STATUSES[progress.status].map((status) => ({
    title: t(`referrals.statuses.${status}`),
  }));

  return (
    <Section title={t('referrals.detail.progress')}>
      <Card>
        <Timeline entries={[...progress.timeline.map(toEntry), ...upcomingEntries]} />
      </Card>
    </Section>
  );
}
