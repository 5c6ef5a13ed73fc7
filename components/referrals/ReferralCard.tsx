import type { ReactNode } from 'react';

import { getBerlinDate } from '@/lib/berlinTime';
import { formatDate } from '@/lib/dateFormat';
import { getProgressSteps, type ProgressStep } from '@/lib/referrals/progressSteps';
import { useLocale } from '@/locales/useLocale';
import type { Referral } from '@/types/referral';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressSteps } from '../ui/ProgressSteps';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getRewardBadge } from './getRewardBadge';
import { REFERRAL_TONES } from './referralTones';

interface ReferralCardProps {
  referral: Referral;
  /** The current Berlin date. */
  today: string;
  onPress: () => void;
}

export function ReferralCard({ referral, today, onPress }: ReferralCardProps): ReactNode {
  const { t, language } = useLocale();
  const { cafeName, city, status } = referral;
  const badge = getRewardBadge(referral, t);
  const steps = getProgressSteps(referral);

  const formatStep = (step: ProgressStep): string => {
    const statusText = t(`referrals.statuses.${step.status}`);
    if (step.reachedAt === null) return statusText;
    if (getBerlinDate(step.reachedAt) === today) {
      return t('referrals.statusToday', { status: statusText });
    }
    const date = formatDate(step.reachedAt, 'dayMonth', language);
    return t('referrals.statusOnDate', { status: statusText, date });
  };

  return (
    <Touchable
      label={[cafeName, city, t(`referrals.statuses.${status}`), badge.label].join(', ')}
      onPress={onPress}
    >
      <Card>
        <Row>
          <Column grow>
            <Text variant="rowTitle" numberOfLines={2}>
              {cafeName}
            </Text>
            <Text variant="support" color="muted">
              {city}
            </Text>
          </Column>
          <Badge {...badge} />
        </Row>
        <ProgressSteps
          labels={steps.map(formatStep)}
          currentIndex={steps.findIndex((step) => step.status === status)}
          tone={status === 'rejected' ? 'muted' : REFERRAL_TONES[status]}
        />
      </Card>
    </Touchable>
  );
}
